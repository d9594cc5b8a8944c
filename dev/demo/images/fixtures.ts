import type { Palette } from './palettes';
import {
  drawBox,
  drawEllipse,
  drawGroup,
  drawLine,
  drawRect,
  drawSeries,
  drawShape,
  type Bounds,
} from './shapes';

export function drawWall(color: string): string {
  return (
    drawRect([0, 0, 800, 600], color) +
    drawRect([0, -40, 800, 130], 'url(#fade)')
  );
}

export function drawFloor(y: number, color: string): string {
  return [
    drawRect([0, y, 800, 600 - y], color),
    drawSeries(19, index =>
      drawLine(
        `M${index * 46 - 14} ${y}L${index * 76 - 284} 600`,
        '#00000017',
        1.5,
      ),
    ),
    drawRect([0, y, 800, 46], 'url(#fade)'),
  ].join('');
}

export function drawRoom(wallColor: string, floorColor: string): string {
  return (
    drawWall(wallColor) +
    drawFloor(470, floorColor) +
    drawBox([0, 454, 800, 16], '#F6F5F1', 0)
  );
}

export function drawWindow([x, y, width, height]: Bounds): string {
  return [
    drawBox([x - 9, y - 9, width + 18, height + 18], '#FAFAF8'),
    drawGroup(`translate(${x} ${y}) scale(${width / 100} ${height / 100})`, [
      drawRect([0, 0, 100, 100], 'url(#sky)'),
      drawEllipse(28, 22, 16, 4, '#FFFFFFAA'),
      drawEllipse(72, 34, 13, 3, '#FFFFFF88'),
      drawShape('M0 72Q14 56 30 68Q48 54 66 68Q86 58 100 66V100H0z', '#A6C69A'),
      drawShape('M0 84Q30 72 56 82T100 78V100H0z', '#84AE7A'),
    ]),
    drawRect([x + width / 2 - 3, y, 6, height], '#F6F6F3'),
    drawRect([x, y + height / 2 - 3, width, 6], '#F6F6F3'),
    drawBox([x - 16, y + height + 6, width + 32, 8], '#FFFFFF'),
  ].join('');
}

/** `x` and `y` locate the base of the pot. */
export function drawPlant(x: number, y: number, scale: number): string {
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    drawEllipse(4, 0, 46, 9, 'url(#shadow)'),
    drawSeries(7, index =>
      drawGroup(`translate(0 -42) rotate(${index * 17 - 51})`, [
        index % 2
          ? drawShape('M0 0Q-24-62 0-116Q24-62 0 0', '#4A7A4E')
          : drawShape('M0 0Q-20-50 0-92Q20-50 0 0', '#659761'),
      ]),
    ),
    drawShape('M-27-46H27L20 0H-20z', '#B9714F'),
    drawBox([-30, -52, 60, 11], '#C9825E'),
  ]);
}

export function drawArtwork(
  [x, y, width, height]: Bounds,
  palette: Palette,
): string {
  return [
    drawBox([x, y, width, height], '#5B4636'),
    drawGroup(`translate(${x} ${y}) scale(${width / 100} ${height / 100})`, [
      drawRect([4, 4, 92, 92], '#F7F3EA'),
      drawEllipse(66, 34, (11 * height) / width, 11, palette.accent),
      drawShape('M14 84L40 42L58 68L68 58L86 84z', palette.fabric),
    ]),
  ].join('');
}

export function drawPuddle(x: number, y: number, extent: number): string {
  if (extent === 0) {
    return '';
  }
  const outline =
    'M-150 2C-160-20-90-26-40-24S60-34 110-20S190 0 140 14S70 36 0 30S-140 26-150 2z';
  return drawGroup(`translate(${x} ${y}) scale(${0.4 + extent * 0.8})`, [
    drawShape(outline, '#AFD3E8B8'),
    drawLine(outline, '#FFFFFF70', 1.5),
    drawLine('M-96-6Q-60-16-14-12M30 14Q70 14 98 4', '#FFFFFFB0', 3),
  ]);
}

export function drawLadder(x: number, y: number): string {
  return drawGroup(`translate(${x} ${y})`, [
    drawEllipse(14, 0, 110, 14, 'url(#shadow)'),
    drawLine('M18-250L86-10', '#8E949A', 8),
    drawSeries(5, index =>
      drawLine(
        `M${-27 - index * 5.5} ${index * 44 - 212}h${54 + index * 11}`,
        '#C5CACF',
        8,
      ),
    ),
    drawLine('M-22-250L-54 0M22-250L54 0', '#E8A81F', 10),
    drawBox([-32, -262, 64, 16], '#33373C', 4),
  ]);
}
