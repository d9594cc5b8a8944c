import ExifReader, { type ExpandedTags } from 'exifreader';

export interface ImageMetadata {
  /** 0 when the header does not state the size. */
  pixelCount: number;
  /** The EXIF orientation, from 1 to 8. */
  orientation: number;
  /** The EXIF `DateTimeOriginal`, such as `2027:03:01 14:05:00`. */
  originalTime?: string;
  /** The EXIF `OffsetTimeOriginal`, such as `+08:00`. */
  originalOffset?: string;
}

function parseTags(bytes: Uint8Array): ExpandedTags {
  try {
    return ExifReader.load(bytes, {
      expanded: true,
      includeTags: {
        exif: ['Orientation', 'DateTimeOriginal', 'OffsetTimeOriginal'],
        file: true,
        png: ['Image Width', 'Image Height'],
        riff: true,
        gif: true,
      },
    });
  } catch {
    // Missing or corrupt metadata does not make the pixels unusable.
    return {};
  }
}

export function parseImageMetadata(bytes: Uint8Array): ImageMetadata {
  const { exif, file, png, gif, riff } = parseTags(bytes);
  const header = png ?? gif ?? file;
  const width = (riff?.ImageWidth ?? header?.['Image Width'])?.value ?? 0;
  const height = (riff?.ImageHeight ?? header?.['Image Height'])?.value ?? 0;
  return {
    pixelCount: width * height,
    orientation: Number(exif?.Orientation?.value ?? 1),
    originalTime: exif?.DateTimeOriginal?.description,
    originalOffset: exif?.OffsetTimeOriginal?.description,
  };
}
