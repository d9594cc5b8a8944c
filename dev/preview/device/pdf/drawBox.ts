import type { PDFDocument } from 'pdf-lib';
import {
  locateOnPage,
  parseColor,
  parsePoints,
  type PageBox,
} from './pageGeometry';

export function buildOutlinePath(
  { width, height }: PageBox,
  cornerRadius: number,
): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  if (radius === 0) {
    return `M0 0 H${width} V${height} H0 Z`;
  }
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${radius} 0`,
    `H${width - radius} ${arc} ${width} ${radius}`,
    `V${height - radius} ${arc} ${width - radius} ${height}`,
    `H${radius} ${arc} 0 ${height - radius}`,
    `V${radius} ${arc} ${radius} 0 Z`,
  ].join(' ');
}

function drawBorderSides(
  { page, left, top, width, height }: PageBox,
  style: CSSStyleDeclaration,
) {
  const pathsBySide = {
    top: `M0 0 H${width}`,
    right: `M${width} 0 V${height}`,
    bottom: `M0 ${height} H${width}`,
    left: `M0 0 V${height}`,
  };
  for (const [side, path] of Object.entries(pathsBySide)) {
    const borderWidth = parsePoints(
      style.getPropertyValue(`border-${side}-width`),
    );
    const borderColor = parseColor(
      style.getPropertyValue(`border-${side}-color`),
    );
    if (borderWidth > 0 && borderColor) {
      page.drawSvgPath(path, { x: left, y: top, borderWidth, borderColor });
    }
  }
}

/** Draws the background and borders of `element`. */
export function drawBox(pdf: PDFDocument, element: Element) {
  const style = getComputedStyle(element);
  const color = parseColor(style.backgroundColor);
  // The `border` shorthand is empty unless all four sides are equal.
  const uniformBorderWidth = parsePoints(style.border);
  for (const rect of element.getClientRects()) {
    if (rect.height === 0) {
      continue;
    }
    const box = locateOnPage(pdf, rect);
    const outlinePath = buildOutlinePath(
      box,
      parsePoints(style.borderTopLeftRadius),
    );
    const origin = { x: box.left, y: box.top };
    if (color) {
      box.page.drawSvgPath(outlinePath, { ...origin, color });
    }
    if (uniformBorderWidth > 0) {
      box.page.drawSvgPath(outlinePath, {
        ...origin,
        borderWidth: uniformBorderWidth,
        borderColor: parseColor(style.borderColor),
      });
    } else {
      drawBorderSides(box, style);
    }
  }
}
