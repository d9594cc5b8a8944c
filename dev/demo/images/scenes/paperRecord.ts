import { drawWall } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCircle,
  drawCopies,
  drawGroup,
  drawLine,
  drawShape,
  drawText,
} from '../shapes';

const DEFAULT_LINES = [
  'Rent book, Unit 2',
  'October: paid 1,000',
  'November: paid 1,000',
  'December: paid 1,000',
  'January: paid 1,000',
  'February: paid 500',
  'Still owed: 500',
];

export function drawPaperRecord({
  palette,
  lines = DEFAULT_LINES,
}: SceneContext): string[] {
  const [title = '', ...entries] = lines;
  return [
    drawWall(palette.floor),
    drawCopies(15, 0, 42, [
      drawLine('M0 8q200 16 400 0t400 4', '#00000014', 2),
    ]),
    drawGroup('rotate(3 400 300)', [
      drawBox([176, 44, 440, 516], '#E9E3D2', 4),
    ]),
    drawGroup('rotate(-2 400 300)', [
      drawBox([176, 40, 440, 520], '#FFFCF2', 4),
      drawCopies(9, 0, 46, [drawLine('M176 142H616', '#9DBBD880', 1.2)]),
      drawLine('M226 40V560', '#DD8C8C', 1.5),
      drawCopies(3, 0, 180, [drawCircle(200, 118, 8, palette.floor)]),
      drawText(242, 118, title, 28, '#22304F'),
      ...entries.map((line, index) =>
        drawText(242, 178 + index * 46, line, 22, '#2C3F6B'),
      ),
    ]),
    drawLine('M672 250L650 480', '#00000026', 15),
    drawLine('M666 244L644 470', palette.door, 13),
    drawShape('M638 472l4 26l9-25z', '#C9CDD2'),
  ];
}
