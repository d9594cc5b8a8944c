export interface LoadProgress {
  loadedCount: number;
  totalCount: number;
}

export interface LoadOptions {
  signal: AbortSignal;
  onProgress(progress: LoadProgress): void;
}

export class AttachmentError extends Error {
  readonly photoIds: string[];

  constructor(photoIds: string[]) {
    super(`Failed to load photos ${photoIds.join(', ')}`);
    this.photoIds = photoIds;
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The signal was aborted');
  }
}

/** Loads one photo at a time. It tries all of them, so that its `AttachmentError` names every failure. */
export async function loadAttachments<
  Attachment extends { id: string },
  Content,
>(
  attachments: readonly Attachment[],
  loadContent: (photoId: string, attachment: Attachment) => Promise<Content>,
  { signal, onProgress }: LoadOptions,
): Promise<(Attachment & { content: Content })[]> {
  const loadedAttachments = [];
  const failedIds = [];
  const totalCount = attachments.length;
  onProgress({ loadedCount: 0, totalCount });
  for (const attachment of attachments) {
    try {
      loadedAttachments.push({
        ...attachment,
        content: await loadContent(attachment.id, attachment),
      });
    } catch {
      failedIds.push(attachment.id);
    }
    throwIfAborted(signal);
    onProgress({ loadedCount: loadedAttachments.length, totalCount });
  }
  if (failedIds.length > 0) {
    throw new AttachmentError(failedIds);
  }
  return loadedAttachments;
}
