export type PdfInspection =
  | { status: 'readable'; pageCount: number; thumbnail: Uint8Array | null }
  | { status: 'corrupt' | 'passwordProtected' | 'overLimit' };

export interface PdfParser {
  /** `overLimit` means that parsing exceeded its time or memory limit, so the file may still be valid. */
  inspectPdf(bytes: Uint8Array): Promise<PdfInspection>;
  close(): Promise<void>;
}
