import { drawFloor, drawWall } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawGroup,
  drawLine,
  drawRect,
  drawSeries,
  drawShape,
} from '../shapes';

function drawTable(x: number, y: number, scale: number, color: string): string {
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    drawEllipse(0, 84, 160, 24, 'url(#shadow)'),
    drawLine(
      'M-128-30L-122 84M-124 36h38V84M128-30L122 84M124 36h-38V84',
      '#A47B45',
      6,
    ),
    drawShape('M-92 0L-98 78Q0 104 98 78L92 0z', '#EFECE5'),
    drawLine(
      'M-60 22l-4 60M60 22l4 60M-30 26l-2 60M30 26l2 60',
      '#00000010',
      4,
    ),
    drawEllipse(0, 0, 92, 22, '#FFFFFF'),
    drawShape('M-14-22H14L20 22V70H-20V22z', color),
    drawCopies(2, 112, 0, [drawEllipse(-56, 2, 17, 6, '#DAD6CC')]),
    drawBox([-7, -30, 14, 30], '#D5E6EA', 5),
    drawEllipse(0, -38, 25, 13, '#659761'),
    drawCopies(3, 13, 0, [drawCircle(-13, -44, 8, '#F0A9B4')]),
  ]);
}

export function drawMarquee({ palette }: SceneContext): string[] {
  return [
    drawWall('#F3EEE2'),
    drawSeries(9, index =>
      drawShape(`M400-30L${index * 140 - 200} 220h70z`, '#8A74500F'),
    ),
    drawRect([0, 220, 800, 170], '#E7E1D2'),
    drawCopies(5, 160, 0, [
      drawShape('M34 366V296a46 42 0 0 1 92 0V366z', 'url(#sky)'),
      drawShape('M34 366V338q24-18 46-4t46-6V366z', '#93BA86'),
      drawLine('M80 254V366M34 306h92', '#F7F3E9', 3),
    ]),
    drawCopies(16, 50, 0, [drawShape('M0 214h50v12q-25 22-50 0z', '#FBF8F0')]),
    drawFloor(390, palette.floor),
    drawLine('M160 130V400M640 130V400', '#CFC8B8', 7),
    drawCopies(2, 400, 0, [
      drawLine('M0 80Q200 200 400 80', '#5B5346', 1.5),
      drawSeries(8, index => {
        const fraction = index / 8;
        const y = 87 + 240 * fraction * (1 - fraction);
        return [
          drawCircle(fraction * 400, y, 22, 'url(#glow)'),
          drawCircle(fraction * 400, y, 6, '#FFCE63'),
        ];
      }),
    ]),
    drawTable(150, 384, 0.5, palette.fabric),
    drawTable(400, 384, 0.56, palette.fabric),
    drawTable(650, 384, 0.5, palette.fabric),
    drawTable(238, 476, 1, palette.fabric),
    drawTable(572, 482, 1.04, palette.fabric),
  ];
}
