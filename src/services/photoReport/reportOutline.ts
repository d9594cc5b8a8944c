import type { Photo } from '@siteroll/core/contracts/photos';
import { createPair, type PhotoPair } from '../compare/photoPair';

export interface ReportOutline {
  pairs: PhotoPair[];
  /** Earliest first. */
  unpairedPhotos: Photo[];
  /** One-based, in order of first appearance. */
  numbersById: Map<string, number>;
}

/** A markup copy has its original's taken time and follows it. */
export function sortChronologically(photos: readonly Photo[]): Photo[] {
  return [...photos].sort(
    (left, right) =>
      Date.parse(left.takenAt) - Date.parse(right.takenAt) ||
      Number(left.isMarkup) - Number(right.isMarkup),
  );
}

function listPairs(photos: readonly Photo[], isPair: boolean): PhotoPair[] {
  const [first, second] = photos;
  if (isPair && first && second) {
    return [createPair(first, second)];
  }
  return photos.flatMap(retake => {
    const earlierPhoto = photos.find(({ id }) => id === retake.retakeOfId);
    return earlierPhoto ? createPair(earlierPhoto, retake) : [];
  });
}

/** A retake is paired when its earlier photo is among `photos`. With `isPair`, the two `photos` are a pair regardless. */
export function buildReportOutline(
  photos: readonly Photo[],
  isPair: boolean,
): ReportOutline {
  const sortedPhotos = sortChronologically(photos);
  const pairs = listPairs(sortedPhotos, isPair);
  const pairedPhotos = new Set(
    pairs.flatMap(({ before, after }) => [before, after]),
  );
  const unpairedPhotos = sortedPhotos.filter(photo => !pairedPhotos.has(photo));
  const numbersById = new Map(
    [...pairedPhotos, ...unpairedPhotos].map(({ id }, index) => [
      id,
      index + 1,
    ]),
  );
  return { pairs, unpairedPhotos, numbersById };
}
