import sharp from 'sharp';
import { drawGroup, drawRect, drawText } from '../images/shapes';

/** A JPEG of a stamped paper permit on a desk. */
export function renderPermitPhoto(
  title: string,
  lines: string[],
): Promise<Buffer> {
  const paper = drawGroup('rotate(-2 450 600)', [
    drawRect([82, 94, 760, 1040], '#5c422b'),
    drawRect([70, 80, 760, 1040], '#f7f2e4'),
    drawRect([110, 120, 680, 150], '#24513b'),
    drawText(140, 175, 'CITY OF FAIRHAVEN', 26, '#f7f2e4'),
    drawText(140, 235, title, 40, '#f7f2e4'),
    ...lines.map((line, index) =>
      drawText(120, 360 + index * 76, line, 30, '#26262a'),
    ),
    '<circle cx="650" cy="950" r="105" fill="none" stroke="#a8322a" stroke-width="8"/>',
    drawText(566, 961, 'APPROVED', 30, '#a8322a'),
  ]);
  const desk = drawRect([0, 0, 900, 1200], '#8a6644');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">${desk}${paper}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}
