import sharp from 'sharp';
import { palettes } from './palettes';
import { drawBathroom } from './scenes/bathroom';
import { drawBedroom } from './scenes/bedroom';
import { drawBoilerRoom } from './scenes/boilerRoom';
import { drawDrywall } from './scenes/drywall';
import { drawEntryDoor } from './scenes/entryDoor';
import { drawFraming } from './scenes/framing';
import { drawFridge } from './scenes/fridge';
import { drawHallway } from './scenes/hallway';
import { drawKitchen } from './scenes/kitchen';
import { drawLivingRoom } from './scenes/livingRoom';
import { drawMarquee } from './scenes/marquee';
import { drawPaperRecord } from './scenes/paperRecord';
import { drawSerialPlate } from './scenes/serialPlate';
import { drawStage } from './scenes/stage';
import { definitions, drawRect, VIEW_HEIGHT, VIEW_WIDTH } from './shapes';

const scenes = {
  bathroom: drawBathroom,
  bedroom: drawBedroom,
  boilerRoom: drawBoilerRoom,
  drywall: drawDrywall,
  entryDoor: drawEntryDoor,
  framing: drawFraming,
  fridge: drawFridge,
  hallway: drawHallway,
  kitchen: drawKitchen,
  livingRoom: drawLivingRoom,
  marquee: drawMarquee,
  paperRecord: drawPaperRecord,
  serialPlate: drawSerialPlate,
  stage: drawStage,
};

export type SceneName = keyof typeof scenes;

export const sceneNames = Object.keys(scenes) as SceneName[];

export interface SceneOptions {
  /** Any non-negative integer. Selects the palette, and mirrors every second cycle of palettes. */
  variant?: number;
  /**
   * From 0 (the default) to 1: the size of the damp patch in `livingRoom`, the size of the
   * puddle in `bathroom`, `kitchen` and `boilerRoom`, and the finished area in `drywall`.
   */
  extent?: number;
  /** The title and rows of `serialPlate` (up to 5 lines) and `paperRecord` (up to 9). */
  lines?: readonly string[];
  /** In pixels. The aspect ratio is 4:3. */
  width?: number;
}

const SCENES_WITH_TEXT: SceneName[] = ['serialPlate', 'paperRecord'];

/** Renders a scene to JPEG. */
export function renderScene(
  name: SceneName,
  { variant = 0, extent = 0, lines, width = 1600 }: SceneOptions = {},
): Promise<Buffer> {
  const palette = palettes[variant % palettes.length] ?? palettes[0];
  const isMirrored =
    Math.floor(variant / palettes.length) % 2 === 1 &&
    !SCENES_WITH_TEXT.includes(name);
  const height = Math.round((width * VIEW_HEIGHT) / VIEW_WIDTH);
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}">`,
    definitions,
    ...scenes[name]({ palette, extent, lines }),
    drawRect([0, 0, VIEW_WIDTH, VIEW_HEIGHT], 'url(#highlight)'),
    drawRect([0, 0, VIEW_WIDTH, VIEW_HEIGHT], 'url(#vignette)'),
    '</svg>',
  ].join('');
  return sharp(Buffer.from(svg))
    .flop(isMirrored)
    .jpeg({ quality: 85 })
    .toBuffer();
}
