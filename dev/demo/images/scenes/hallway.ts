import { drawPlant, drawWall, drawWindow } from '../fixtures';
import type { SceneContext } from '../palettes';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawRect,
  drawShape,
} from '../shapes';

export function drawHallway({ palette }: SceneContext): string[] {
  const sideWall = [
    drawShape('M0-40L310 180V380L0 640z', '#00000016'),
    drawLine('M0 634L310 376', '#F6F5F1', 9),
    drawShape('M96 130L186 172V484L96 560z', palette.door),
    drawLine('M96 556V130L186 172V480', '#F6F5F1', 8),
    drawCircle(112, 356, 6, '#E3C068'),
    drawShape('M240 198L280 216V405L240 439z', palette.door),
    drawLine('M240 436V198L280 216V403', '#F6F5F1', 5),
    drawCircle(248, 322, 3, '#E3C068'),
  ];
  return [
    drawWall(palette.wall),
    drawShape('M56 0H744L490 180H310z', '#F3F2EE'),
    drawShape('M310 380H490L752 600H48z', palette.floor),
    drawShape('M362 388H438L540 600H260z', palette.fabric),
    drawLine('M282 600L369 394H431L518 600', palette.accent, 3),
    ...sideWall,
    drawGroup('translate(800 0) scale(-1 1)', sideWall),
    drawRect([310, 372, 180, 8], '#F6F5F1'),
    drawWindow([364, 220, 72, 100]),
    drawShape('M360 382H440L480 520H320z', 'url(#sunlight)'),
    drawPlant(466, 392, 0.4),
    drawEllipse(400, 56, 130, 54, 'url(#glow)'),
    drawEllipse(400, 48, 48, 14, '#C9C4B8'),
    drawEllipse(400, 53, 44, 13, '#FFFDF3'),
    drawEllipse(400, 136, 26, 7, '#C9C4B8'),
    drawEllipse(400, 139, 23, 7, '#FFFDF3'),
  ];
}
