import type { DocumentKind } from '@siteroll/core/documents/documentFile';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LocalFile } from './files';

export type { DocumentKind };
export type DocumentErrorCode = 'damaged' | 'passwordProtected';

/** An offline, scrollable and zoomable view of one file. It runs no script from the file. */
export interface DocumentViewProps {
  file: LocalFile;
  /** `text` is UTF-8 and is shown literally, markup included. */
  kind: DocumentKind;
  accessibilityLabel: string;
  backgroundColor: string;
  textColor: string;
  style?: StyleProp<ViewStyle>;
  /** `pageCount` is 1 for an image or text. */
  onLoad?(pageCount: number): void;
  /** `pageNumber` starts at 1. */
  onPageChange?(pageNumber: number): void;
  onError(errorCode: DocumentErrorCode): void;
}
