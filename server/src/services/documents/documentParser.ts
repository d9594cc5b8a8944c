export type PdfInspection =
  | { status: 'readable'; pageCount: number; thumbnail: Uint8Array | null }
  | { status: 'corrupt' | 'passwordProtected' | 'overLimit' };

export interface PdfTextRequest {
  bytes: Uint8Array;
  firstPageNumber: number;
  maxPageNumber: number;
  maxLength: number;
}

export interface PdfText {
  text: string;
  /** A JPEG of the page after `text`, which has no text layer. */
  scannedPage?: Uint8Array | null;
  /** Absent when there is nothing more to extract. */
  nextPageNumber?: number;
}

export type OfficeFormat = 'docx' | 'xlsx';

export interface OfficeTextRequest {
  bytes: Uint8Array;
  format: OfficeFormat;
}

export interface DocumentParser {
  /** `overLimit` means that parsing exceeded its time or memory limit, so the file may still be valid. */
  inspectPdf(bytes: Uint8Array): Promise<PdfInspection>;
  /** Stops after the first scanned page. A file that is not `readable` has no text. */
  extractPdfText(
    request: PdfTextRequest,
    signal: AbortSignal,
  ): Promise<PdfText>;
  /** A malformed file has no text. */
  extractOfficeText(
    request: OfficeTextRequest,
    signal: AbortSignal,
  ): Promise<string>;
  close(): Promise<void>;
}
