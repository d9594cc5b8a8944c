import { thumbHashToRGBA } from 'thumbhash';
import { createPreviews } from '../../server/src/modules/photos/processImage';
import { createQuadrantImage } from '../helpers/testImages';

/** The pixel at `fraction` of the diagonal from the top left. */
async function getThumbhashPixel(image, fraction) {
  const { thumbhash } = await createPreviews(await image.toBuffer());
  const {
    w: width,
    h: height,
    rgba,
  } = thumbHashToRGBA(Buffer.from(thumbhash, 'base64'));
  const pixelIndex =
    Math.floor(height * fraction) * width + Math.floor(width * fraction);
  return rgba.slice(pixelIndex * 4, (pixelIndex + 1) * 4);
}

test('a thumbhash keeps the red quadrant', async () => {
  const [red, green, blue] = await getThumbhashPixel(
    createQuadrantImage().jpeg(),
    0.25,
  );
  expect(red - Math.max(green, blue)).toBeGreaterThan(150);
});

test.each([
  ['grayscale JPEG', image => image.toColourspace('b-w').jpeg()],
  ['CMYK JPEG', image => image.toColourspace('cmyk').jpeg()],
  ['grayscale PNG with alpha', image => image.toColourspace('b-w').png()],
  ['16-bit PNG with alpha', image => image.toColourspace('rgb16').png()],
])(
  'the thumbhash of a %s keeps the white quadrant',
  async (_name, encodeImage) => {
    const pixel = await getThumbhashPixel(
      encodeImage(createQuadrantImage()),
      0.75,
    );
    expect(Math.min(...pixel)).toBeGreaterThan(160);
  },
);
