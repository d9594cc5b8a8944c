import { drawFloor, drawLadder } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCopies,
  drawEllipse,
  drawLine,
  drawRect,
  drawSeries,
  drawShape,
} from '../shapes';

const TIMBER = '#E0B97F';

export function drawFraming({ palette }: SceneContext): string[] {
  return [
    drawRect([0, 0, 800, 480], 'url(#sky)'),
    drawEllipse(220, 170, 110, 18, '#FFFFFF88'),
    drawShape(
      'M0 360Q80 280 170 340Q270 270 380 336Q520 280 620 340Q720 290 800 330V480H0z',
      '#A6C69A',
    ),
    drawShape('M0 410Q200 370 420 404T800 390V480H0z', '#84AE7A'),
    drawFloor(470, '#CDAE80'),
    drawSeries(9, index =>
      drawLine(
        `M${index * 96 + 16} 84L${index * 130 - 120} -10`,
        '#C39A60',
        17,
      ),
    ),
    drawCopies(6, 70, 0, [drawBox([10, 100, 17, 360], TIMBER)]),
    drawCopies(3, 70, 0, [drawBox([620, 100, 17, 360], TIMBER)]),
    drawCopies(3, 62, 0, [
      drawBox([428, 100, 17, 56], TIMBER),
      drawBox([428, 350, 17, 110], TIMBER),
    ]),
    drawCopies(2, 224, 0, [drawBox([378, 180, 17, 280], TIMBER)]),
    drawBox([378, 150, 241, 34], '#D5AA6D'),
    drawBox([395, 338, 207, 16], TIMBER),
    drawSeries(5, index =>
      drawBox([27 + index * 70, 268 + (index % 2) * 18, 53, 15], TIMBER),
    ),
    drawCopies(2, 0, 16, [drawBox([0, 76, 800, 16], TIMBER)]),
    drawBox([0, 456, 800, 17], TIMBER),
    drawCopies(12, 70, 0, [drawShape('M10 474h17L-40 600H-66z', '#00000014')]),
    drawEllipse(540, 566, 190, 14, 'url(#shadow)'),
    drawCopies(3, 10, -15, [drawBox([390, 548, 280, 14], '#EAC892')]),
    drawBox([500, 484, 84, 33], palette.door, 5),
    drawLine('M526 483v-9h32v9', '#33373C', 4),
    drawLadder(220, 556),
  ];
}
