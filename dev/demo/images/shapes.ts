import escapeHtml from 'escape-html';

export const VIEW_WIDTH = 800;
export const VIEW_HEIGHT = 600;

/** Gradients and filters that the scenes refer to by id. */
export const definitions = `<defs>
  <linearGradient id="shade" x2=".5" y2="1"><stop stop-color="#FFF" stop-opacity=".16"/><stop offset=".5" stop-color="#FFF" stop-opacity="0"/><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".13"/></linearGradient>
  <linearGradient id="fade" x2="0" y2="1"><stop stop-opacity=".22"/><stop offset="1" stop-opacity="0"/></linearGradient>
  <linearGradient id="sunlight" x2="0" y2="1"><stop stop-color="#FFF6DC" stop-opacity=".36"/><stop offset="1" stop-color="#FFF6DC" stop-opacity="0"/></linearGradient>
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#9CC8EC"/><stop offset="1" stop-color="#E3F1F8"/></linearGradient>
  <linearGradient id="steel"><stop stop-color="#B9BEC4"/><stop offset=".35" stop-color="#E6E9EC"/><stop offset="1" stop-color="#A9AFB6"/></linearGradient>
  <radialGradient id="shadow"><stop stop-opacity=".4"/><stop offset=".6" stop-opacity=".2"/><stop offset="1" stop-opacity="0"/></radialGradient>
  <radialGradient id="glow"><stop stop-color="#FFF1C4" stop-opacity=".8"/><stop offset="1" stop-color="#FFF1C4" stop-opacity="0"/></radialGradient>
  <radialGradient id="highlight" cx=".4" cy=".25" r=".6"><stop stop-color="#FFF" stop-opacity=".14"/><stop offset="1" stop-color="#FFF" stop-opacity="0"/></radialGradient>
  <radialGradient id="vignette" cy=".45" r=".78"><stop offset=".45" stop-opacity="0"/><stop offset="1" stop-opacity=".32"/></radialGradient>
  <filter id="irregular" x="-40%" y="-40%" width="180%" height="180%" color-interpolation-filters="sRGB"><feTurbulence type="fractalNoise" baseFrequency=".035" numOctaves="3" seed="7"/><feDisplacementMap in="SourceGraphic" scale="42" xChannelSelector="R" yChannelSelector="G"/></filter>
</defs>`;

export type Bounds = [x: number, y: number, width: number, height: number];

export function drawRect(
  [x, y, width, height]: Bounds,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

/** A shaded rectangle with a soft drop shadow. */
export function drawBox(bounds: Bounds, fill: string, radius = 2): string {
  const [x, y, width, height] = bounds;
  return [
    drawRect([x - 1, y + 1, width + 6, height + 6], '#0000000D', radius + 4),
    drawRect([x, y + 1, width + 2, height + 2], '#0000001A', radius + 1),
    drawRect(bounds, fill, radius),
    drawRect(bounds, 'url(#shade)', radius),
  ].join('');
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawText(
  x: number,
  y: number,
  text: string,
  size: number,
  fill: string,
): string {
  return `<text x="${x}" y="${y}" font-family="Helvetica, Arial, sans-serif" font-weight="bold" font-size="${size}" fill="${fill}">${escapeHtml(text)}</text>`;
}

export function drawGroup(transform: string, shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

export function drawSeries(
  count: number,
  drawItem: (index: number) => string | string[],
): string {
  return Array.from({ length: count }, (_value, index) => drawItem(index))
    .flat()
    .join('');
}

/** Draws `count` copies of `shapes`, each offset from the previous by the steps. */
export function drawCopies(
  count: number,
  stepX: number,
  stepY: number,
  shapes: string[],
): string {
  return drawSeries(count, index =>
    drawGroup(`translate(${index * stepX} ${index * stepY})`, shapes),
  );
}
