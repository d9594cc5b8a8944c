import {
  walkthroughs,
  walkthroughSegments,
} from '../../../db/schema/walkthroughs';
import { createCsvEntry } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import {
  buildFilePath,
  generateFileEntries,
  type ExportFile,
} from '../fileEntries';
import { iterateTable, selectParentTitle } from '../iteratePages';

function describePdf({
  id,
  title,
  startedAt,
  pdfKey,
}: typeof walkthroughs.$inferSelect): ExportFile | null {
  if (pdfKey === null) {
    return null;
  }
  return {
    directory: 'walkthroughs',
    recordId: id,
    label: title,
    extension: '.pdf',
    datedAt: startedAt,
    fileKey: pdfKey,
  };
}

export const walkthroughSource: ExportSource = {
  module: 'walkthroughs',
  tables: [walkthroughs, walkthroughSegments],
  async *generateEntries(context) {
    const { formatTime, getUserName } = context;
    const iterateWalkthroughs = () =>
      iterateTable(context, walkthroughs, {
        sortKeys: [walkthroughs.startedAt, walkthroughs.id],
      });
    yield createCsvEntry(context, 'walkthroughs.csv', iterateWalkthroughs(), {
      Title: walkthrough => walkthrough.title,
      Unit: walkthrough => walkthrough.unit,
      By: walkthrough => getUserName(walkthrough.createdBy),
      Started: walkthrough => formatTime(walkthrough.startedAt),
      Finished: walkthrough => formatTime(walkthrough.finishedAt),
      Summary: walkthrough => walkthrough.summary,
      File: walkthrough => {
        const pdf = describePdf(walkthrough);
        return pdf && buildFilePath(context, pdf);
      },
      ID: walkthrough => walkthrough.id,
    });

    const { recordId, at, id } = walkthroughSegments;
    const segmentPages = iterateTable(context, walkthroughSegments, {
      sortKeys: [recordId, at, id],
      extraFields: {
        title: selectParentTitle(context, walkthroughs, recordId),
      },
    });
    yield createCsvEntry(context, 'walkthrough-notes.csv', segmentPages, {
      Walkthrough: segment => segment.title,
      When: segment => formatTime(segment.at),
      Words: segment => segment.text,
      'Photo ID': segment => segment.photoId,
      'Walkthrough ID': segment => segment.recordId,
    });
    yield* generateFileEntries(
      context,
      walkthroughs.pdfKey,
      iterateWalkthroughs(),
      describePdf,
    );
  },
};
