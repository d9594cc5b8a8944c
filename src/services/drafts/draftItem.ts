import type { Draft, DraftFields } from '@siteroll/core/contracts/drafts';
import type { PreparedPhoto } from '../photos/preparePhoto';

/** A photo that is only on the phone until its draft is saved. */
export interface UnsavedPhoto extends PreparedPhoto {
  batchId: string;
  isRedacted: boolean;
}

export interface DraftInput {
  /** When present, the draft is made from the text and `photo` is only attached. */
  text?: string;
  /** A string is the id of a photo in the log. */
  photo?: UnsavedPhoto | string;
  /** The unit of the source record, used when the draft has none. */
  defaultUnit?: string | null;
}

export interface DraftValues extends DraftFields {
  assigneeId: string | null;
}

export interface DraftItem extends DraftInput {
  /** Becomes the task's id, so a repeated save cannot create a second task. */
  id: string;
  /** A queued item has no card yet. */
  isQueued: boolean;
  draft?: Draft;
  /** Why the last request failed, in the user's words. */
  errorMessage?: string;
  /** Kept apart from `draft`, so that a retry does not overwrite them. */
  edits: Partial<DraftValues>;
}

export function getDraftValues(
  { draft, edits, defaultUnit }: DraftItem,
  fallbackTitle: string,
): DraftValues {
  return {
    title: draft?.title ?? fallbackTitle,
    category: draft?.category ?? 'other',
    unit: draft?.unit ?? defaultUnit ?? null,
    room: draft?.room ?? null,
    reporter: draft?.reporter ?? null,
    dueDate: draft?.dueDate ?? null,
    assigneeId: null,
    ...edits,
  };
}

export function hasFallbackTitle({ draft, edits }: DraftItem): boolean {
  return edits.title === undefined && (draft?.isFallbackTitle ?? true);
}
