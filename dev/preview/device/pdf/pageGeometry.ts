import { pageLayout } from '@siteroll/core/pdf/pageLayout';
import { rgb, type PDFDocument, type PDFPage, type RGB } from 'pdf-lib';
import { POINTS_PER_PIXEL } from './layoutDocument';

/** In points, from the bottom left corner of `page`. */
export interface PageBox {
  page: PDFPage;
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Maps a rectangle of the layout to its page, and adds pages as needed. */
export function locateOnPage(pdf: PDFDocument, rect: DOMRect): PageBox {
  const layoutLeft = Math.max(0, rect.left * POINTS_PER_PIXEL);
  const pageIndex = Math.floor(layoutLeft / pageLayout.width);
  while (pdf.getPageCount() <= pageIndex) {
    pdf.addPage([pageLayout.width, pageLayout.height]);
  }
  return {
    page: pdf.getPage(pageIndex),
    left: layoutLeft % pageLayout.width,
    top: pageLayout.height - rect.top * POINTS_PER_PIXEL,
    width: rect.width * POINTS_PER_PIXEL,
    height: rect.height * POINTS_PER_PIXEL,
  };
}

/** Converts a computed CSS length. A keyword such as `normal` is 0. */
export function parsePoints(cssLength: string): number {
  return (parseFloat(cssLength) || 0) * POINTS_PER_PIXEL;
}

/** Blends a computed `rgb()` or `rgba()` colour with the white page. Undefined when it is transparent or `none`. */
export function parseColor(cssColor: string): RGB | undefined {
  const channels = cssColor.match(/[\d.]+/g)?.map(Number);
  const [red = 0, green = 0, blue = 0, alpha = 1] = channels ?? [];
  if (!channels || alpha === 0) {
    return undefined;
  }
  const blendChannel = (channel: number) =>
    Math.min(1, (channel / 255) * alpha + 1 - alpha);
  return rgb(blendChannel(red), blendChannel(green), blendChannel(blue));
}
