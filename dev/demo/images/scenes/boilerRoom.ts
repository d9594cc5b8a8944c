import { drawFloor, drawPuddle, drawWall } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawBox,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawLine,
  drawRect,
} from '../shapes';

export function drawBoilerRoom({ palette, extent }: SceneContext): string[] {
  return [
    drawWall(palette.wall),
    drawRect([0, 0, 800, 600], '#4A463E30'),
    drawCopies(5, 0, 100, [
      drawLine('M0 0H800M0 50H800', '#00000016', 2),
      drawCopies(8, 110, 0, [drawLine('M20 0v50M75 50v50', '#00000016', 2)]),
    ]),
    drawFloor(480, '#8E8D88'),
    drawRect([246, 0, 48, 120], 'url(#steel)'),
    drawLine(
      'M222 330V420H0M270 330V452H470M318 330V388H408V84H510V150M574 150V52H800',
      '#A9673C',
      11,
    ),
    drawLine(
      'M220 330V418H0M268 330V450H470M316 330V386H406V82H508V150M572 150V50H800',
      '#E2A878',
      3,
    ),
    drawBox([180, 106, 180, 232], '#F7F7F4', 12),
    drawBox([196, 274, 148, 46], '#3A3F45', 6),
    drawRect([246, 285, 48, 24], '#9FE0C0', 3),
    drawCopies(2, 100, 0, [drawCircle(220, 297, 10, '#CDD1D5')]),
    drawCopies(4, 0, 10, [drawLine('M226 134h88', '#00000020', 3)]),
    drawLine('M222 376h-32', '#CC3B2E', 9),
    drawLine('M270 412h32', '#2F6DB8', 9),
    drawCircle(408, 230, 27, '#4A4F55'),
    drawCircle(408, 230, 22, '#FBFBF8'),
    drawLine('M393 236a16 16 0 1 1 30 0', '#69A76F', 3),
    drawLine('M408 232l10-13', '#CC3B2E', 3),
    drawEllipse(548, 526, 130, 18, 'url(#shadow)'),
    drawBox([462, 138, 164, 386], 'url(#steel)', 30),
    drawLine('M464 184H624M464 482H624', '#00000022', 2),
    drawBox([512, 226, 64, 84], '#F3D34E'),
    drawCopies(4, 0, 16, [drawLine('M522 244h44', '#3A3F45', 3)]),
    drawBox([518, 416, 52, 46], '#3A3F45', 6),
    drawCircle(544, 439, 11, '#CC3B2E'),
    drawPuddle(400, 548, extent),
  ];
}
