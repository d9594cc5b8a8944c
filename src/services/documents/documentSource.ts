import {
  detectMimeType,
  HEADER_BYTE_COUNT,
} from '@siteroll/core/documents/documentFile';
import { detectImageFormat } from '@siteroll/core/images/imageFormat';
import { MAX_PHOTO_EDGE } from '@siteroll/core/images/imageSize';
import { html } from '@siteroll/core/pdf/html';
import { pageLayout } from '@siteroll/core/pdf/pageLayout';
import type { EmbeddedPhoto } from '@siteroll/core/pdf/photoRow';
import type { DeviceServices } from '../../device/deviceServices';
import type { LocalFile, NamedFile } from '../../device/files';
import { embedPhoto } from '../pdf/embedPhoto';
import { preparePhoto } from '../photos/preparePhoto';

type SourceDevice = Pick<
  DeviceServices,
  'files' | 'imageCodec' | 'pdfRenderer'
>;

/** A file in the temporary area that is ready to become a document. */
export interface DocumentSource {
  file: LocalFile;
  /** Null for photographed pages, whose file is named after the document's title. */
  fileName: string | null;
  mime: string;
  byteCount: number;
}

/** The device holds every page in memory while it renders the PDF. */
export const MAX_PHOTOGRAPHED_PAGES = 20;

/** Leaves room for the platforms' different print margins, so that no image spills onto a second page. */
const PAGE_HEIGHT_FRACTION = 0.95;

async function buildSource(
  { files }: SourceDevice,
  file: LocalFile,
  fileName: string | null,
): Promise<DocumentSource> {
  return {
    file,
    fileName,
    mime: detectMimeType(await files.readBytes(file, HEADER_BYTE_COUNT)),
    byteCount: await files.getByteCount(file),
  };
}

/** Converts HEIC to JPEG, because Android's WebView cannot show it. Rejects with `ImageError` if that fails. */
export async function preparePickedFile(
  device: SourceDevice,
  { file, name }: NamedFile,
  timeZone: string,
): Promise<DocumentSource> {
  const header = await device.files.readBytes(file, HEADER_BYTE_COUNT);
  if (detectImageFormat(header) !== 'HEIC') {
    return buildSource(device, file, name);
  }
  const jpeg = await preparePhoto(device, file, timeZone);
  return buildSource(device, jpeg.file, name.replace(/\.hei[cf]$/i, '.jpg'));
}

function buildPageHtml(
  { dataUri, width, height }: EmbeddedPhoto,
  index: number,
) {
  const contentWidth = pageLayout.width - 2 * pageLayout.margin;
  const contentHeight =
    (pageLayout.height - 2 * pageLayout.margin) * PAGE_HEIGHT_FRACTION;
  const widthFraction = Math.min(
    1,
    (width / height) * (contentHeight / contentWidth),
  );
  const style = `display: block; margin: auto; width: ${widthFraction * 100}%`;
  return html`<div
    style="break-inside: avoid; break-before: ${index > 0 ? 'page' : 'auto'}"
  >
    <img src="${dataUri}" style="${style}" />
  </div>`;
}

/** One page stays a JPEG. Several become a PDF with one image on each page. */
export async function preparePhotographedPages(
  device: SourceDevice,
  pages: readonly { file: LocalFile }[],
): Promise<DocumentSource> {
  if (pages.length === 1 && pages[0]) {
    return buildSource(device, pages[0].file, null);
  }
  const images: EmbeddedPhoto[] = [];
  for (const { file } of pages) {
    images.push(await embedPhoto(device, file, MAX_PHOTO_EDGE));
  }
  const { markup } = html`<!doctype html>
    <html>
      <body style="margin: 0">
        ${images.map(buildPageHtml)}
      </body>
    </html>`;
  return buildSource(device, await device.pdfRenderer.renderPdf(markup), null);
}
