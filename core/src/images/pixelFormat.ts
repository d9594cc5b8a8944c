/** Reorders opaque pixels to RGBA in place. `pixelFormat` names the four bytes of a pixel, such as `BGRA` or `XRGB`. */
export function convertToRgba(pixels: Uint8Array, pixelFormat: string): void {
  if (pixelFormat === 'RGBA') {
    return;
  }
  if (!/^[RGBAX]{4}$/.test(pixelFormat)) {
    throw new Error(`Unsupported pixelFormat: ${pixelFormat}`);
  }
  const redIndex = pixelFormat.indexOf('R');
  const greenIndex = pixelFormat.indexOf('G');
  const blueIndex = pixelFormat.indexOf('B');
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const red = pixels[offset + redIndex]!;
    const green = pixels[offset + greenIndex]!;
    const blue = pixels[offset + blueIndex]!;
    pixels[offset] = red;
    pixels[offset + 1] = green;
    pixels[offset + 2] = blue;
    pixels[offset + 3] = 255;
  }
}
