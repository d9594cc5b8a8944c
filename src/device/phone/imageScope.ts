import pLimit from 'p-limit';
import type { Image } from 'react-native-nitro-image';

export type TrackImage = (pendingImage: Promise<Image>) => Promise<Image>;

// A decoded 50-megapixel photo takes 200 MB, so only one is held at a time.
const runExclusively = pLimit(1);

/**
 * Runs `operation`, then frees the native memory of each image that it tracked. None is freed earlier,
 * because on Android a step that changes nothing shares the bitmap of its input.
 */
export function runInImageScope<Result>(
  operation: (trackImage: TrackImage) => Promise<Result>,
): Promise<Result> {
  return runExclusively(async () => {
    const images: Image[] = [];
    try {
      return await operation(async pendingImage => {
        const image = await pendingImage;
        images.push(image);
        return image;
      });
    } finally {
      images.forEach(image => image.dispose());
    }
  });
}
