import { drawPlant, drawRoom, drawWindow } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawGroup,
  drawLine,
  drawShape,
} from '../shapes';

function drawDampPatch(extent: number): string {
  const rings = [
    drawEllipse(0, 0, 104, 74, '#A68B5C70'),
    drawEllipse(0, 0, 98, 69, '#D6C7A4C0'),
    drawEllipse(4, 6, 62, 44, '#B39868A0'),
    drawEllipse(-4, 10, 28, 20, '#85714C80'),
  ];
  return drawGroup(`translate(300 172) scale(${0.25 + extent})`, [
    `<g filter="url(#irregular)">${rings.join('')}</g>`,
  ]);
}

export function drawLivingRoom({ palette, extent }: SceneContext): string[] {
  return [
    drawRoom(palette.wall, palette.floor),
    extent > 0 ? drawDampPatch(extent) : '',
    drawWindow([505, 115, 160, 200]),
    drawShape('M505 474H665L640 600H390z', 'url(#sunlight)'),
    drawShape('M130 512H500L545 586H60z', '#EFE9DCDD'),
    drawLine('M142 521H492L524 576H88z', palette.accent, 2),
    drawEllipse(305, 510, 230, 24, 'url(#shadow)'),
    drawLine('M160 480l-5 28M446 480l5 28', '#4B3626', 10),
    drawBox([142, 326, 322, 130], palette.fabric, 24),
    drawCopies(2, 140, 0, [drawBox([165, 340, 136, 88], palette.fabric, 16)]),
    drawBox([136, 440, 334, 44], palette.fabric, 10),
    drawCopies(2, 140, 0, [drawBox([164, 416, 138, 38], palette.fabric, 13)]),
    drawCopies(2, 322, 0, [drawBox([120, 384, 44, 100], palette.fabric, 18)]),
    drawGroup('rotate(-9 212 388)', [
      drawBox([180, 356, 68, 64], palette.accent, 13),
    ]),
    drawPlant(640, 506, 0.95),
    drawCircle(62, 250, 90, 'url(#glow)'),
    drawLine('M62 270V496M40 498H84', '#3E3A36', 5),
    drawShape('M40 216H84L98 274H26z', '#FBF1D8'),
  ];
}
