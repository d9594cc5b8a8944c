import type { ImageSize } from '@siteroll/core/images/imageSize';

export const MAX_ZOOM_SCALE = 6;

/** The scale that the zoom button and a double tap select. */
export const TOGGLE_ZOOM_SCALE = 2.5;

export interface Offset {
  x: number;
  y: number;
}

/** A scale about the viewport's centre, followed by a translation. */
export type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Limits the translation so that no edge of a photo fitted to `viewport` moves further in than it must. */
export function clampZoom(
  { scale, x, y }: Zoom,
  photo: ImageSize,
  viewport: ImageSize,
): Zoom {
  'worklet';
  const displayScale =
    scale *
    Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, (photo.width * displayScale - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * displayScale - viewport.height) / 2);
  return {
    scale,
    x: Math.min(maxX, Math.max(-maxX, x)),
    y: Math.min(maxY, Math.max(-maxY, y)),
  };
}

/** Keeps the point under `focus`, an offset from the viewport's centre, where it is. */
export function scaleZoom(
  zoom: Zoom,
  requestedScale: number,
  focus: Offset,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_ZOOM_SCALE, Math.max(1, requestedScale));
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * ratio,
    y: focus.y + (zoom.y - focus.y) * ratio,
  };
}

/** Converts a position in `viewport` to the pixels of a photo that is fitted to it and then zoomed. */
export function convertToPhotoPoint(
  position: Offset,
  zoom: Zoom,
  photo: ImageSize,
  viewport: ImageSize,
): Offset {
  const displayScale =
    zoom.scale *
    Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return {
    x:
      photo.width / 2 +
      (position.x - viewport.width / 2 - zoom.x) / displayScale,
    y:
      photo.height / 2 +
      (position.y - viewport.height / 2 - zoom.y) / displayScale,
  };
}
