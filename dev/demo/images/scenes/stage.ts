import { drawFloor, drawWall } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawLine,
  drawRect,
  drawShape,
} from '../shapes';

export function drawStage({ palette }: SceneContext): string[] {
  return [
    drawWall('#1B1C2B'),
    drawRect([100, 90, 600, 320], palette.door),
    drawCopies(20, 30, 0, [drawRect([100, 90, 13, 320], '#00000038', 6)]),
    drawBox([270, 150, 260, 150], palette.fabric, 4),
    drawCircle(400, 232, 44, palette.accent),
    drawShape('M270 300V266Q336 226 400 262T530 250V300z', '#1B1C2B99'),
    drawFloor(470, '#34313A'),
    drawShape('M100 396H700L760 446H40z', palette.floor),
    drawBox([40, 446, 720, 50], '#17171D'),
    drawLine('M84 62H716M84 92H716', '#AEB4BC', 5),
    drawCopies(21, 30, 0, [drawLine('M85 92l15-30l15 30', '#8A9098', 2.5)]),
    drawCopies(2, 608, 0, [
      drawLine('M84 62V420M108 62V420', '#AEB4BC', 5),
      drawCopies(11, 0, 30, [drawLine('M84 92l24 15l-24 15', '#8A9098', 2.5)]),
    ]),
    drawCopies(4, 134, 0, [
      drawShape('M190 120h18L290 430H108z', 'url(#sunlight)'),
      drawEllipse(199, 422, 80, 16, 'url(#glow)'),
      drawBox([184, 92, 30, 30], '#101014', 6),
      drawCircle(199, 122, 30, 'url(#glow)'),
      drawEllipse(199, 122, 12, 6, '#FFF8DE'),
    ]),
    drawCopies(2, 470, 0, [
      drawBox([132, 304, 66, 120], '#141418', 5),
      drawCircle(165, 386, 23, '#3A3B44'),
      drawCircle(165, 386, 8, '#141418'),
      drawCircle(165, 334, 13, '#3A3B44'),
    ]),
    drawLine('M400 420V326l18-14M382 428l18-10l18 10', '#101014', 4),
    drawLine('M416 313l10-7', '#C9CDD2', 8),
    drawCopies(9, 92, 0, [
      drawLine('M6 560v40M58 560v40', '#15151A', 5),
      drawBox([-2, 526, 68, 46], '#575A6B', 10),
    ]),
  ];
}
