import type { NamedFile } from './files';

export interface PhotoPicker {
  /**
   * Copies the selected photos to the temporary area, at full size and with their EXIF data.
   * Resolves with an empty array on cancel. Not every picker enforces `maxCount`, so check the length.
   * The file of a cloud photo that could not be downloaded is empty or missing.
   */
  pickPhotos(maxCount: number): Promise<NamedFile[]>;
}
