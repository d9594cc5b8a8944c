import { drawFloor, drawPuddle, drawWall } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawLine,
} from '../shapes';

export function drawBathroom({ palette, extent }: SceneContext): string[] {
  return [
    drawWall(palette.tile),
    drawCopies(9, 0, 56, [drawLine('M0 22H800', '#FFFFFF99', 2)]),
    drawCopies(15, 56, 0, [drawLine('M8 0V480', '#FFFFFF99', 2)]),
    drawFloor(478, '#969C9E'),
    drawLine('M0 512H800M0 560H800', '#00000017', 1.5),
    drawCircle(404, 156, 102, 'url(#shadow)'),
    drawCircle(400, 150, 88, '#45494D'),
    drawCircle(400, 150, 83, '#E6EFF2'),
    drawLine('M352 150l62-62M366 176l76-76', '#FFFFFFB0', 9),
    drawEllipse(404, 520, 170, 18, 'url(#shadow)'),
    drawLine('M302 496v22M498 496v22', '#3E3A36', 8),
    drawCopies(2, 113, 0, [drawBox([288, 350, 111, 148], palette.floor, 3)]),
    drawLine('M386 392v40M414 392v40', '#3E3A36', 4),
    drawLine('M400 322V280q0-10 10-10h22v10M378 322v-16', '#5E656B', 8),
    drawBox([272, 320, 256, 34], '#FFFFFF', 12),
    drawBox([470, 284, 22, 36], palette.accent, 6),
    drawLine('M481 283v-10h-9', '#45494D', 4),
    drawLine('M574 232H690', '#5E656B', 6),
    drawBox([590, 224, 84, 142], palette.fabric, 6),
    drawLine('M592 338h80M592 347h80', '#FFFFFF88', 3),
    drawEllipse(70, 526, 170, 16, 'url(#shadow)'),
    drawBox([-40, 392, 236, 132], '#F7F8F8', 36),
    drawBox([-40, 380, 248, 22], '#FFFFFF', 11),
    drawPuddle(420, 552, extent),
  ];
}
