import type { NamedFile } from './files';

export interface PhotoPicker {
  /**
   * Copies the selected photos to the temporary area, at full size and with their EXIF data.
   * Resolves with an empty array on cancel. Not every picker enforces `maxCount`, so check the length.
   */
  pickPhotos(maxCount: number): Promise<NamedFile[]>;
}
