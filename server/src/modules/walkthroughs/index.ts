import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { count, eq, max } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import {
  walkthroughs,
  walkthroughSegments,
} from '../../db/schema/walkthroughs';
import type { ServerModule } from '../serverModule';
import { deletePdfsWithPhoto, pdfHandlers } from './pdfHandlers';
import { segmentHandlers } from './segmentHandlers';
import { walkthroughHandlers } from './walkthroughHandlers';

export const walkthroughsModule: ServerModule = {
  key: 'walkthroughs',
  routes: [...walkthroughHandlers, ...segmentHandlers, ...pdfHandlers],
  unitTables: [walkthroughs],
  fileKeyColumns: [walkthroughs.pdfKey],
  deleteDerivedFiles: deletePdfsWithPhoto,
  photoLinkTables: [walkthroughSegments],
  photoRecordSource: {
    type: 'walkthrough',
    table: walkthroughs,
    linkTable: walkthroughSegments,
  },

  async getTileSummary({ db, site }) {
    const { rowCount, latestStart } = getOnlyRow(
      await db
        .select({ rowCount: count(), latestStart: max(walkthroughs.startedAt) })
        .from(walkthroughs)
        .where(eq(walkthroughs.siteId, site.id)),
    );
    return {
      count: rowCount,
      date: latestStart
        ? getCalendarDate(latestStart, site.timeZone)
        : undefined,
    };
  },
};
