import { drawPlant, drawPuddle, drawRoom, drawWindow } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawLine,
  drawRect,
} from '../shapes';

export function drawKitchen({ palette, extent }: SceneContext): string[] {
  return [
    drawRoom(palette.wall, palette.floor),
    drawRect([0, 240, 540, 104], '#F4F3EE'),
    drawCopies(4, 0, 26, [drawLine('M0 240H540', '#00000014', 1.5)]),
    drawCopies(11, 52, 0, [drawLine('M10 240V344', '#00000010', 1.5)]),
    drawWindow([160, 96, 150, 140]),
    drawBox([-10, 76, 112, 160], palette.paint),
    drawCopies(2, 84, 0, [
      drawBox([362, 76, 81, 160], palette.paint),
      drawRect([373, 88, 59, 124], '#00000012', 2),
      drawLine('M392 224h22', '#E9E4D6', 4),
    ]),
    drawEllipse(400, 516, 480, 22, 'url(#shadow)'),
    drawRect([0, 350, 536, 162], '#3A3835'),
    drawCopies(5, 108, 0, [
      drawBox([0, 356, 105, 34], palette.paint),
      drawBox([0, 394, 105, 104], palette.paint),
      drawRect([12, 418, 81, 68], '#00000012', 2),
      drawLine('M38 373h30M38 406h30', '#E9E4D6', 4),
    ]),
    drawBox([-4, 338, 544, 16], '#EEEBE4', 3),
    drawRect([168, 335, 136, 7], 'url(#steel)', 3),
    drawLine(
      'M224 335V290a19 19 0 0 1 38 0v10M206 335v-14l-10-6',
      '#858C93',
      7,
    ),
    drawBox([440, 262, 54, 75], '#C79A66', 9),
    drawBox([392, 300, 66, 37], palette.accent, 7),
    drawLine('M388 299h74M420 293h10', '#3E3A36', 5),
    drawPlant(110, 338, 0.45),
    drawBox([548, 130, 164, 128], 'url(#steel)', 10),
    drawBox([548, 262, 164, 254], 'url(#steel)', 10),
    drawLine('M568 180v56M568 286v92', '#757B82', 6),
    drawBox([632, 300, 42, 52], '#FFFDF2'),
    drawCircle(653, 303, 5, '#D5533F'),
    drawPuddle(250, 552, extent),
  ];
}
