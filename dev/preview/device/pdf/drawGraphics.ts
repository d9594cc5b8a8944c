import {
  clip,
  endPath,
  LineCapStyle,
  LineJoinStyle,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setLineJoin,
  type PDFDocument,
} from 'pdf-lib';
import { buildOutlinePath } from './drawBox';
import { POINTS_PER_PIXEL } from './layoutDocument';
import { locateOnPage, parseColor } from './pageGeometry';

/** Draws a JPEG or PNG data URI centred in its box, cropped for `object-fit: cover` and whole otherwise. */
export async function drawImage(pdf: PDFDocument, element: HTMLImageElement) {
  const image = element.src.startsWith('data:image/png')
    ? await pdf.embedPng(element.src)
    : await pdf.embedJpg(element.src);
  const { page, left, top, width, height } = locateOnPage(
    pdf,
    element.getBoundingClientRect(),
  );
  const selectScale =
    getComputedStyle(element).objectFit === 'cover' ? Math.max : Math.min;
  const size = image.scale(
    selectScale(width / image.width, height / image.height),
  );

  page.pushOperators(
    pushGraphicsState(),
    rectangle(left, top - height, width, height),
    clip(),
    endPath(),
  );
  page.drawImage(image, {
    x: left + (width - size.width) / 2,
    y: top - (height + size.height) / 2,
    ...size,
  });
  page.pushOperators(popGraphicsState());
}

export function drawSvgRect(pdf: PDFDocument, element: SVGRectElement) {
  const box = locateOnPage(pdf, element.getBoundingClientRect());
  const color = parseColor(getComputedStyle(element).fill);
  const cornerRadius =
    (element.rx.baseVal.value * box.width) / element.width.baseVal.value;
  if (color) {
    box.page.drawSvgPath(buildOutlinePath(box, cornerRadius), {
      x: box.left,
      y: box.top,
      color,
    });
  }
}

/** Supports translation and uniform scaling. */
export function drawSvgPath(pdf: PDFDocument, element: SVGPathElement) {
  const { a: scale, e: originX, f: originY } = element.getScreenCTM()!;
  const { page, left, top } = locateOnPage(pdf, new DOMRect(originX, originY));
  const style = getComputedStyle(element);
  const borderColor = parseColor(style.stroke);
  page.pushOperators(setLineJoin(LineJoinStyle.Round));
  page.drawSvgPath(element.getAttribute('d') ?? '', {
    x: left,
    y: top,
    scale: scale * POINTS_PER_PIXEL,
    color: parseColor(style.fill),
    borderColor,
    borderWidth: borderColor ? parseFloat(style.strokeWidth) : 0,
    borderLineCap: LineCapStyle.Round,
  });
}
