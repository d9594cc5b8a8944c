import { sops, sopSteps } from '../../../db/schema/sops';
import { createCsvEntry } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import { iterateTable, selectParentTitle } from '../iteratePages';

export const sopSource: ExportSource = {
  module: 'sops',
  tables: [sops, sopSteps],
  async *generateEntries(context) {
    const sopPages = iterateTable(context, sops, {
      sortKeys: [sops.title, sops.id],
    });
    yield createCsvEntry(context, 'sops.csv', sopPages, {
      Title: sop => sop.title,
      Updated: sop => context.formatTime(sop.updatedAt),
      ID: sop => sop.id,
    });

    const stepPages = iterateTable(context, sopSteps, {
      sortKeys: [sopSteps.recordId, sopSteps.stepIndex],
      extraFields: {
        sopTitle: selectParentTitle(context, sops, sopSteps.recordId),
      },
    });
    yield createCsvEntry(context, 'sop-steps.csv', stepPages, {
      SOP: step => step.sopTitle,
      Step: step => step.stepIndex + 1,
      Text: step => step.text,
      'Photo ID': step => step.photoId,
      'SOP ID': step => step.recordId,
    });
  },
};
