export interface ImageSize {
  width: number;
  height: number;
}

/** The longer edge of a stored photo, in pixels. */
export const MAX_PHOTO_EDGE = 2048;

export const THUMBNAIL_EDGE = 480;

export const JPEG_QUALITY_PERCENT = 70;

/** Scales `size` down, never up, so that its longer edge is at most `maxEdge`. */
export function fitWithinEdge(size: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
