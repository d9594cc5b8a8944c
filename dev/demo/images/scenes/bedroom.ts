import { drawArtwork, drawRoom, drawWindow } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawLine,
  drawShape,
} from '../shapes';

export function drawBedroom({ palette }: SceneContext): string[] {
  return [
    drawRoom(palette.wall, palette.floor),
    drawArtwork([325, 100, 150, 104], palette),
    drawWindow([690, 110, 140, 190]),
    drawCopies(2, 440, 0, [
      drawEllipse(182, 494, 62, 10, 'url(#shadow)'),
      drawLine('M150 460v32M210 460v32', '#4B3626', 6),
      drawBox([138, 394, 84, 70], '#B08558', 4),
      drawLine('M142 428h76M174 412h12M174 446h12', '#4B362699', 2.5),
      drawCircle(180, 332, 74, 'url(#glow)'),
      drawEllipse(180, 374, 14, 21, palette.paint),
      drawShape('M162 310H198L210 356H150z', '#FDF4DC'),
    ]),
    drawBox([240, 258, 320, 170], '#96704C', 16),
    drawEllipse(404, 552, 290, 26, 'url(#shadow)'),
    drawShape('M250 366H550L606 470H194z', '#F6F4EF'),
    drawCopies(2, 142, 0, [drawBox([266, 320, 126, 62], '#FFFFFF', 20)]),
    drawBox([364, 342, 72, 50], palette.accent, 12),
    drawLine('M214 530v22M586 530v22', '#4B3626', 12),
    drawShape('M228 404H572L612 474H188z', palette.fabric),
    drawShape('M228 404H572L584 424H216z', '#FFFFFF66'),
    drawBox([186, 462, 428, 74], palette.fabric, 14),
  ];
}
