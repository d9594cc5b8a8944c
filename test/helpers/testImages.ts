import sharp from 'sharp';

/** The corners of an upright test image: top left, top right, bottom left, bottom right. */
export const UPRIGHT_CORNERS = ['red', 'lime', 'blue', 'white'];

const colorsByChannels = {
  '100': 'red',
  '010': 'lime',
  '001': 'blue',
  '111': 'white',
  '000': 'black',
};

/** How a camera stores the pixels for each EXIF orientation. Sharp mirrors before it rotates. */
const storedTransforms = {
  1: { angle: 0, isMirrored: false },
  2: { angle: 0, isMirrored: true },
  3: { angle: 180, isMirrored: false },
  4: { angle: 180, isMirrored: true },
  5: { angle: 270, isMirrored: true },
  6: { angle: 270, isMirrored: false },
  7: { angle: 90, isMirrored: true },
  8: { angle: 90, isMirrored: false },
};

/** A 320 × 240 image with a different colour in each quadrant. */
export function createQuadrantImage() {
  const rectangles = UPRIGHT_CORNERS.map(
    (color, index) =>
      `<rect x="${(index % 2) * 160}" y="${Math.floor(index / 2) * 120}" width="160" height="120" fill="${color}"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="240">${rectangles.join('')}</svg>`,
    ),
  );
}

export function createPlainJpeg() {
  return createQuadrantImage().jpeg().toBuffer();
}

/** A JPEG as a camera writes it, with a GPS position. `originalTime` is in EXIF format: `2027:03:01 14:05:00`. */
export function createCameraJpeg({ orientation = 1, originalTime = '' } = {}) {
  const { angle, isMirrored } = storedTransforms[orientation];
  return createQuadrantImage()
    .flop(isMirrored)
    .rotate(angle)
    .withExif({
      IFD2: originalTime ? { DateTimeOriginal: originalTime } : {},
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** The colours at the centres of the four quadrants, ignoring any EXIF orientation. */
export async function getCornerColors(imageBytes) {
  const pixels = await sharp(imageBytes)
    .resize(2, 2, { fit: 'fill', kernel: 'nearest' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return [0, 3, 6, 9].map(
    offset =>
      colorsByChannels[
        [...pixels.subarray(offset, offset + 3)]
          .map(value => Number(value > 127))
          .join('')
      ],
  );
}
