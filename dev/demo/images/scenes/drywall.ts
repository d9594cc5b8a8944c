import { drawFloor, drawLadder, drawWall } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCopies,
  drawEllipse,
  drawLine,
  drawRect,
  drawShape,
} from '../shapes';

export function drawDrywall({ palette, extent }: SceneContext): string[] {
  const panelCount = 2 + Math.round(extent * 3);
  return [
    drawWall('#E5B0A6'),
    drawCopies(12, 0, 40, [
      drawLine('M0 20q100 14 200 0t200 0t200 0t200 0', '#C98B8250', 9),
    ]),
    drawCopies(11, 80, 0, [drawBox([-8, 0, 16, 480], '#E0B97F')]),
    drawLine('M0 340Q300 326 480 342T800 334M586 342v40', '#F1D24C', 4),
    drawBox([570, 376, 28, 40], '#3F73B8'),
    drawBox([0, 464, 800, 16], '#E0B97F'),
    drawCopies(panelCount, 160, 0, [
      drawBox([0, 0, 160, 476], '#D3D5D2', 0),
      drawRect([-15, 0, 30, 476], '#F6F5F0DD', 8),
      drawRect([0, 226, 160, 26], '#F6F5F0DD'),
      drawCopies(6, 0, 78, [drawEllipse(80, 42, 9, 14, '#F6F5F0DD')]),
    ]),
    drawFloor(480, '#B5A58C'),
    drawShape('M90 506L470 498L540 584L30 592z', '#E9E4D8'),
    drawEllipse(204, 560, 56, 10, 'url(#shadow)'),
    drawBox([168, 486, 66, 74], '#FAFAF7', 7),
    drawRect([168, 510, 66, 28], palette.door),
    drawBox([164, 480, 74, 10], '#E4E4DF', 4),
    drawShape('M290 548l44-12l6 28z', '#9AA1A8'),
    drawLine('M264 550l30-2', '#33373C', 8),
    drawLadder(430, 560),
  ];
}
