import {
  walkthroughRoutes,
  type Segment,
  type Walkthrough,
} from '@siteroll/core/contracts/walkthroughs';
import { listPhotoIds } from '@siteroll/core/photos/listPhotoIds';
import {
  getNextSegmentTime,
  planSegments,
  type Capture,
} from '@siteroll/core/walkthroughs/segments';
import { buildSummary } from '@siteroll/core/walkthroughs/summary';
import { useTranslation } from 'react-i18next';
import type { NamedFile } from '../../device/files';
import { createId } from '../../services/createId';
import { useAccount } from '../app/useAccount';
import { useRecordActions } from '../data/useRecordActions';
import { useSubmitChange } from '../data/useSubmitChange';
import { useSite } from '../sites/useSite';
import { segmentCollection, walkthroughCollection } from './useWalkthroughs';

export function useWalkthroughActions() {
  const { t } = useTranslation('walkthroughs');
  const { user } = useAccount();
  const site = useSite();
  const submitChange = useSubmitChange();
  const { createRecord, updateRecord, deleteRecord } = useRecordActions({
    collection: walkthroughCollection,
    routes: walkthroughRoutes,
    idParameter: 'walkthroughId',
    getName: walkthrough => walkthrough.title,
  });

  async function createWalkthrough(
    fields: Pick<Walkthrough, 'title' | 'unit'>,
  ): Promise<Walkthrough> {
    const body = { ...fields, startedAt: new Date().toISOString() };
    const walkthrough: Walkthrough = {
      ...body,
      id: createId(),
      siteId: site.id,
      summary: '',
      segments: [],
      finishedAt: null,
      pdfUrl: null,
      pdfStoredAt: null,
      createdBy: user.id,
      createdByName: user.displayName,
    };
    await createRecord(walkthrough, body);
    return walkthrough;
  }

  /** Queues the changed texts in the order of `editedSegments`, and returns all segments. */
  async function updateSegments(
    { id, title, segments }: Walkthrough,
    editedSegments: readonly Segment[],
  ): Promise<Segment[]> {
    const segmentsById = new Map(
      segments.map(segment => [segment.id, segment]),
    );
    for (const { id: segmentId, text } of editedSegments) {
      const segment = segmentsById.get(segmentId);
      if (segment && segment.text !== text) {
        await submitChange(walkthroughRoutes.updateSegment, {
          params: { walkthroughId: id, segmentId },
          body: { text },
          label: t('changes.updateSegment', { title }),
          effects: [segmentCollection.update(segment, { text })],
        });
        segmentsById.set(segmentId, { ...segment, text });
      }
    }
    return [...segmentsById.values()];
  }

  /** Regenerates the summary of a finished walkthrough, unless a user has edited it. */
  async function refreshSummary(
    walkthrough: Walkthrough,
    segments: readonly Segment[],
  ): Promise<void> {
    const hasGeneratedSummary =
      walkthrough.summary === buildSummary(walkthrough.segments);
    if (walkthrough.finishedAt && hasGeneratedSummary) {
      await updateRecord(walkthrough, { summary: buildSummary(segments) });
    }
  }

  async function editSegments(
    walkthrough: Walkthrough,
    editedSegments: readonly Segment[],
  ): Promise<void> {
    const segments = await updateSegments(walkthrough, editedSegments);
    await refreshSummary(walkthrough, segments);
  }

  /** Returns all segments, including those made from `capture`. */
  async function appendCapture(
    walkthrough: Walkthrough,
    capture: Capture,
  ): Promise<Segment[]> {
    const { id: walkthroughId, title } = walkthrough;
    const { updatedSegment, newSegments } = planSegments(
      walkthrough.segments.at(-1),
      capture,
    );
    const segments = await updateSegments(
      walkthrough,
      updatedSegment ? [updatedSegment] : [],
    );
    for (const content of newSegments) {
      const at = getNextSegmentTime(segments.at(-1), Date.now());
      const body = { ...content, id: createId(), at };
      const segment = { ...body, walkthroughId };
      await submitChange(walkthroughRoutes.createSegment, {
        params: { walkthroughId },
        body,
        label: t('changes.createSegment', { title }),
        effects: [segmentCollection.insert(segment)],
      });
      segments.push(segment);
    }
    await refreshSummary(walkthrough, segments);
    return segments;
  }

  /** The server discards the PDF if an embedded photo, or the original of an embedded copy, is gone. */
  function storePdf(
    walkthrough: Walkthrough,
    file: NamedFile,
    embeddedPhotoIds: readonly string[],
  ): Promise<void> {
    const photoIds = new Set([
      ...listPhotoIds(walkthrough.segments),
      ...embeddedPhotoIds,
    ]);
    const pdfStoredAt = new Date().toISOString();
    return submitChange(walkthroughRoutes.uploadPdf, {
      params: { walkthroughId: walkthrough.id },
      // The last comma stops the outbox from unlinking a single id whose upload is discarded.
      body: { photoIds: `${[...photoIds].join(',')},` },
      file,
      label: t('changes.storePdf', { title: walkthrough.title }),
      effects: [walkthroughCollection.update(walkthrough, { pdfStoredAt })],
    });
  }

  return {
    createWalkthrough,
    editSegments,
    appendCapture,
    storePdf,
    updateWalkthrough: updateRecord,
    deleteWalkthrough: deleteRecord,
  };
}
