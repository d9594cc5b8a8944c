import { drawWall } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCircle,
  drawCopies,
  drawGroup,
  drawLine,
  drawRect,
  drawText,
} from '../shapes';

const DEFAULT_LINES = [
  'NORVALE GAS BOILER',
  'MODEL NV-240C',
  'SERIAL 7K42-19836',
  'INPUT 120,000 BTU/H',
  'MAX PRESSURE 30 PSI',
];

export function drawSerialPlate({
  palette,
  lines = DEFAULT_LINES,
}: SceneContext): string[] {
  const [title = '', ...details] = lines;
  return [
    drawWall(palette.wall),
    drawCopies(16, 48, 0, [drawRect([24, 20, 22, 54], '#00000055', 8)]),
    drawGroup('rotate(-1.5 400 300)', [
      drawBox([124, 120, 552, 380], 'url(#steel)', 16),
      drawRect([160, 156, 480, 70], '#22303F', 4),
      drawText(180, 203, title, 32, '#FFFFFF'),
      ...details.flatMap((line, index) => [
        drawText(180, 278 + index * 56, line, 28, '#1D2126'),
        drawLine(`M160 ${296 + index * 56}h480`, '#00000038', 1.5),
      ]),
      drawCopies(2, 0, 340, [
        drawCopies(2, 512, 0, [
          drawCircle(144, 140, 8, '#7C838A'),
          drawCircle(142, 138, 3, '#DDE1E4'),
        ]),
      ]),
    ]),
  ];
}
