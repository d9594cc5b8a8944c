import { drawRoom } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawGroup,
  drawLine,
  drawRect,
  drawShape,
} from '../shapes';

function drawBottle(x: number, y: number, color: string): string {
  return drawGroup(`translate(${x} ${y})`, [
    drawRect([8, -78, 12, 28], color, 3),
    drawBox([0, -58, 28, 58], color, 8),
    drawRect([7, -82, 14, 8], '#3E4348', 2),
    drawRect([0, -38, 28, 22], '#FFFFFFCC'),
  ]);
}

function drawContainer(x: number, y: number, color: string): string {
  return (
    drawBox([x, y - 32, 72, 32], color, 6) +
    drawBox([x - 3, y - 38, 78, 9], '#5C8FC0', 3)
  );
}

export function drawFridge({ palette }: SceneContext): string[] {
  return [
    drawRoom(palette.wall, palette.floor),
    drawBox([-10, 340, 176, 170], palette.paint),
    drawBox([-10, 326, 180, 16], '#EEEBE4'),
    drawBox([-10, 60, 176, 150], palette.paint),
    drawEllipse(380, 562, 290, 22, 'url(#shadow)'),
    drawBox([176, 36, 316, 524], 'url(#steel)', 16),
    drawRect([192, 52, 284, 490], '#E9F1F4', 8),
    drawEllipse(334, 110, 140, 60, 'url(#glow)'),
    drawBox([204, 92, 44, 68], '#FFFFFF'),
    drawShape('M204 92l8-18h28l8 18z', '#4E86C4'),
    drawCircle(226, 126, 13, '#4E86C4'),
    drawBottle(258, 160, '#F0A232'),
    drawBottle(292, 160, '#6FA55B'),
    drawContainer(332, 160, '#E7C98E'),
    drawContainer(332, 122, '#D98A66'),
    drawBox([418, 108, 46, 52], '#A93446', 8),
    drawBox([420, 99, 42, 11], '#D9B45B'),
    drawContainer(206, 256, '#9CBF7A'),
    drawContainer(208, 218, '#F1E3C2'),
    drawCopies(5, 21, 0, [drawEllipse(303, 230, 10, 14, '#E9C9A2')]),
    drawBox([289, 234, 112, 22], '#B9AE9A', 4),
    drawShape('M408 256V226L468 206V256z', '#F2C84B'),
    drawCircle(446, 236, 6, '#D9A930'),
    drawBox([206, 296, 108, 56], '#C9503C', 12),
    drawLine('M202 297H318M252 288h16', '#3E4348', 7),
    drawCopies(3, 34, 0, [
      drawCopies(2, 0, 36, [
        drawBox([326, 282, 29, 34], '#FFFFFF', 4),
        drawRect([326, 292, 29, 13], '#E48AA0'),
      ]),
    ]),
    drawBottle(436, 352, '#7A4B2E'),
    drawCopies(3, 30, 0, [
      drawCircle(234, 418, 29, '#5E9A50'),
      drawCircle(230, 412, 18, '#86BC6C'),
    ]),
    drawContainer(332, 448, '#E2A45A'),
    drawContainer(334, 410, '#C86B5A'),
    drawBottle(426, 448, '#9CCBE0'),
    drawCopies(4, 30, 0, [
      drawCircle(222, 488, 17, '#D6452F'),
      drawCircle(220, 516, 17, '#C23B2B'),
      drawCircle(358, 486, 17, '#F2992E'),
      drawCircle(356, 516, 17, '#EBC63C'),
    ]),
    drawCopies(2, 138, 0, [drawRect([198, 484, 134, 54], '#FFFFFF70', 6)]),
    drawCopies(4, 0, 96, [drawBox([192, 160, 284, 6], '#BDD3DC')]),
    drawShape('M492 40L654 12V590L492 556z', 'url(#steel)'),
    drawShape('M502 54L642 32V570L502 542z', '#F1F5F6'),
    drawCopies(2, 0, 250, [
      drawBottle(516, 160, '#C8372D'),
      drawBottle(556, 160, '#E8BE35'),
      drawBottle(596, 160, '#4F8248'),
      drawBottle(516, 280, '#9CCBE0'),
      drawBottle(556, 280, '#7A4B2E'),
      drawBottle(596, 280, '#F0A232'),
      drawCopies(2, 0, 120, [drawBox([506, 140, 132, 30], '#D5E4EAD0', 5)]),
    ]),
  ];
}
