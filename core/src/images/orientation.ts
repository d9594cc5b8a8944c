/** Makes stored pixels upright: rotate clockwise first, then mirror horizontally. */
export interface OrientationTransform {
  rotationDegrees: 0 | 90 | 180 | 270;
  isMirrored: boolean;
}

const identityTransform: OrientationTransform = {
  rotationDegrees: 0,
  isMirrored: false,
};

const transformsByOrientation: Record<number, OrientationTransform> = {
  2: { rotationDegrees: 0, isMirrored: true },
  3: { rotationDegrees: 180, isMirrored: false },
  4: { rotationDegrees: 180, isMirrored: true },
  5: { rotationDegrees: 90, isMirrored: true },
  6: { rotationDegrees: 90, isMirrored: false },
  7: { rotationDegrees: 270, isMirrored: true },
  8: { rotationDegrees: 270, isMirrored: false },
};

export function getOrientationTransform(
  exifOrientation: number,
): OrientationTransform {
  return transformsByOrientation[exifOrientation] ?? identityTransform;
}
