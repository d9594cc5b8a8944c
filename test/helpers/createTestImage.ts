import sharp from 'sharp';

/** A deterministic image with enough detail that its pixel data is most of an encoded file. */
export function createTestImage(width = 96, height = 64) {
  const pixels = Uint8Array.from(
    { length: width * height * 3 },
    (_, index) => (index * index) % 251,
  );
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
