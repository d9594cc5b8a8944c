import { TiffFile } from './tiffFile';

const SUB_DIRECTORIES_TAG = 330;
const EXIF_TAG = 34665;
const GPS_TAG = 34853;

const metadataTags = Object.values({
  imageDescription: 270,
  dateTime: 306,
  artist: 315,
  hostComputer: 316,
  xmp: 700,
  iptc: 33723,
  photoshopResources: 34377,
  gps: GPS_TAG,
});

/** libtiff rejects an empty directory. A camera's raw file is also a TIFF, and its decoder needs the last two. */
const keptExifTags = Object.values({
  exifVersion: 36864,
  makerNote: 37500,
  cfaPattern: 41730,
});

function stripPages(tiff: TiffFile, firstOffset: number): void {
  let pageOffset = firstOffset;
  while (pageOffset !== 0) {
    const { entries, nextOffset } = tiff.readDirectory(pageOffset);
    for (const offset of tiff.readOffsets(entries, SUB_DIRECTORIES_TAG)) {
      stripPages(tiff, offset);
    }
    for (const offset of tiff.readOffsets(entries, EXIF_TAG)) {
      tiff.eraseEntries(offset, tag => !keptExifTags.includes(tag));
    }
    for (const offset of tiff.readOffsets(entries, GPS_TAG)) {
      tiff.eraseEntries(offset, () => true);
    }
    tiff.eraseEntries(pageOffset, tag => metadataTags.includes(tag));
    pageOffset = nextOffset;
  }
}

/** Edits the tags in place, because re-encoding would change the bit depth and compression of a scan. */
export function stripTiff(bytes: Buffer): Buffer {
  const strippedBytes = Buffer.from(bytes);
  const tiff = new TiffFile(strippedBytes);
  stripPages(tiff, tiff.firstDirectoryOffset);
  return strippedBytes;
}
