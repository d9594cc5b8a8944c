import { drawFloor, drawPlant, drawWall } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawLine,
  drawRect,
  drawSeries,
  drawShape,
} from '../shapes';

export function drawEntryDoor({ palette }: SceneContext): string[] {
  const brickShades = [
    '#00000000',
    '#00000016',
    '#FFFFFF14',
    '#0000000A',
    '#FFFFFF08',
  ];
  return [
    drawWall(palette.brick),
    drawSeries(22, rowIndex =>
      drawSeries(14, columnIndex => {
        const x = columnIndex * 64 - (rowIndex % 2) * 32;
        const y = rowIndex * 24;
        const shadeIndex =
          (rowIndex * rowIndex + columnIndex * 3) % brickShades.length;
        return [
          drawRect([x, y, 64, 24], brickShades[shadeIndex] ?? 'none'),
          drawLine(`M${x} ${y + 24}V${y}h64`, '#E6D6C680', 2),
        ];
      }),
    ),
    drawFloor(520, '#A3A19B'),
    drawBox([286, 78, 228, 420], '#F1EDE4'),
    drawBox([272, 62, 256, 22], '#F8F5EE'),
    drawBox([306, 98, 188, 396], palette.door),
    drawBox([334, 128, 132, 126], 'url(#sky)'),
    drawLine('M400 128V254M334 191H466', palette.door, 5),
    drawCopies(2, 72, 0, [
      drawRect([334, 338, 60, 124], '#00000026', 2),
      drawBox([342, 346, 44, 108], palette.door),
    ]),
    drawBox([368, 290, 64, 16], '#D9B45B'),
    drawCircle(474, 312, 9, '#E3C068'),
    drawCircle(474, 284, 6, '#D9B45B'),
    drawEllipse(404, 554, 240, 16, 'url(#shadow)'),
    drawBox([262, 494, 276, 28], '#CBC8C0'),
    drawBox([232, 522, 336, 30], '#C0BDB5'),
    drawCircle(584, 190, 80, 'url(#glow)'),
    drawBox([566, 160, 36, 58], '#2C2E31', 4),
    drawRect([572, 170, 24, 40], '#FFE9AE', 2),
    drawShape('M560 162L584 142L608 162z', '#2C2E31'),
    drawBox([560, 282, 66, 48], '#34373B', 5),
    drawLine('M572 297h42', '#9A9FA5', 3),
    drawPlant(168, 552, 1.25),
    drawPlant(636, 550, 0.85),
  ];
}
