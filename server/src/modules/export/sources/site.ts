import { memberships } from '../../../db/schema/sites';
import { getSite } from '../../sites/queries';
import { createCsvEntry, formatEnumValue } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import { iterateTable } from '../iteratePages';

export const siteSource: ExportSource = {
  module: 'site',
  tables: [memberships],
  async *generateEntries(context) {
    const { formatTime, getUserName } = context;
    const site = await getSite(context, context.site.id);
    yield createCsvEntry(context, 'site.csv', [[site]], {
      Name: () => site.name,
      Type: () => formatEnumValue(site.kind),
      Units: () => site.units.join('\n'),
      'Time zone': () => site.timeZone,
      Currency: () => site.currency,
      Created: () => formatTime(site.createdAt),
      Exported: () => formatTime(context.now),
      'Exported by': () => getUserName(context.userId),
    });

    if (site.role === 'owner') {
      const pages = iterateTable(context, memberships, {
        sortKeys: [memberships.invitedEmail],
      });
      yield createCsvEntry(context, 'team.csv', pages, {
        Name: member => getUserName(member.userId),
        'E-mail': member => member.invitedEmail,
        Role: member => formatEnumValue(member.role),
        Joined: member => member.userId !== null,
        Access: member => member.modules.map(formatEnumValue).join(', '),
        Invited: member => formatTime(member.invitedAt),
      });
    }
  },
};
