import { detectImageFormat, type ImageFormat } from '../images/imageFormat';
import { limits } from '../limits';

export type DocumentKind = 'pdf' | 'image' | 'text';

/** `detectMimeType` inspects only this many leading bytes. */
export const HEADER_BYTE_COUNT = 1024;

const PDF_MIME_TYPE = 'application/pdf';
const TEXT_MIME_TYPE = 'text/plain';
const BINARY_MIME_TYPE = 'application/octet-stream';

/** The formats that the WebViews of both platforms decode. */
const imageMimeTypes: Partial<Record<ImageFormat, string>> = {
  JPEG: 'image/jpeg',
  PNG: 'image/png',
  WebP: 'image/webp',
  GIF: 'image/gif',
};

// eslint-disable-next-line no-control-regex -- control bytes distinguish binary content from text
const BINARY_PATTERN = /[\x00-\x08\x0e-\x19\x1c-\x1f]/;

/** Identifies the viewable types by content. HTML and SVG are `text/plain`, so no client interprets them. */
export function detectMimeType(bytes: Uint8Array): string {
  const imageFormat = detectImageFormat(bytes);
  if (imageFormat) {
    return imageMimeTypes[imageFormat] ?? BINARY_MIME_TYPE;
  }
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  // A PDF may have text before its signature. Binary data there indicates an archive that contains a PDF.
  const pdfOffset = header.search(/%PDF-\d\.\d/);
  if (pdfOffset >= 0 && !BINARY_PATTERN.test(header.slice(0, pdfOffset))) {
    return PDF_MIME_TYPE;
  }
  return BINARY_PATTERN.test(header) || header.startsWith('{\\rtf')
    ? BINARY_MIME_TYPE
    : TEXT_MIME_TYPE;
}

/** Null for a type that opens only in another app. */
export function getDocumentKind(mime: string): DocumentKind | null {
  if (mime === PDF_MIME_TYPE) {
    return 'pdf';
  }
  if (mime === TEXT_MIME_TYPE) {
    return 'text';
  }
  return Object.values(imageMimeTypes).includes(mime) ? 'image' : null;
}

/** True for a file that is named as a PDF but whose content is no viewable type. */
export function hasCorruptPdfHeader(fileName: string, mime: string): boolean {
  return /\.pdf$/i.test(fileName) && getDocumentKind(mime) === null;
}

/** The extension in lower case and without the dot. A number, as in `lease.2027`, names no format. */
export function getFormatSuffix(fileName: string): string {
  return /.\.([a-z][a-z\d]{0,7})$/i.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function suggestTitle(fileName: string): string {
  const extension = getFormatSuffix(fileName);
  const stem = extension ? fileName.slice(0, -extension.length - 1) : fileName;
  const title = stem
    .replace(/_|-(?!\d)/g, ' ')
    .replace(/(\D)-/g, '$1 ')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, limits.titleCharacters);
  return title.charAt(0).toUpperCase() + title.slice(1);
}

/** Appends the extension of a PDF or image when `fileName` lacks it, because other apps identify a file by it. */
export function correctFileExtension(fileName: string, mime: string): string {
  const kind = getDocumentKind(mime);
  if (kind !== 'pdf' && kind !== 'image') {
    return fileName;
  }
  const subtype = mime.slice(mime.indexOf('/') + 1);
  const extension = subtype === 'jpeg' ? 'jpg' : subtype;
  return [subtype, extension].includes(getFormatSuffix(fileName))
    ? fileName
    : `${fileName}.${extension}`;
}
