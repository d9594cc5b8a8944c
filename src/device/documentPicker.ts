import type { NamedFile } from './files';

export type DocumentPickResult =
  /** `document.mimeType` is what the file's source claims; the content may differ. */
  | { status: 'picked'; document: NamedFile; byteCount: number }
  | { status: 'tooLarge'; name: string; byteCount: number }
  | { status: 'cancelled' };

export interface DocumentPicker {
  /** Copies one selected file of at most `maxByteCount` to the temporary area. */
  pickDocument(maxByteCount: number): Promise<DocumentPickResult>;
}
