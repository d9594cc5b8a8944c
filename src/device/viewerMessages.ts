import type { DocumentErrorCode, DocumentKind } from './documentView';

export interface ViewerAppearance {
  backgroundColor: string;
  textColor: string;
  zoomInLabel: string;
  zoomOutLabel: string;
}

/** Sent as JSON to the page built from `viewer/`: the content in chunks, then `open`. */
export type ViewerCommand =
  | { type: 'appearance'; appearance: ViewerAppearance }
  | { type: 'chunk'; base64: string }
  | { type: 'open'; kind: DocumentKind };

/** Sent as JSON by that page. It accepts commands after `ready`. */
export type ViewerEvent =
  | { type: 'ready' }
  | { type: 'load'; pageCount: number }
  | { type: 'pageChange'; pageNumber: number }
  | { type: 'error'; errorCode: DocumentErrorCode };
