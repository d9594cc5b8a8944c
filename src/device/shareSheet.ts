import type { NamedFile } from './files';

/** At least one of `text` and `files` is required. */
export interface ShareContent {
  /** Used by e-mail apps. */
  subject?: string;
  text?: string;
  files?: NamedFile[];
}

/** `shared` means that the user chose a target app. No platform reports delivery. */
export type ShareOutcome = 'shared' | 'dismissed';

export interface ShareSheet {
  /** The files are copied first, so the caller may remove them once this resolves. */
  shareContent(content: ShareContent): Promise<ShareOutcome>;
}
