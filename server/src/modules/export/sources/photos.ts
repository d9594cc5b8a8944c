import { photos } from '../../../db/schema/photos';
import { buildPhotoVisibility, type PhotoRow } from '../../photos/visibility';
import { createCsvEntry, formatEnumValue } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import {
  buildFilePath,
  generateFileEntries,
  type ExportFile,
} from '../fileEntries';
import { iterateTable } from '../iteratePages';

function describeFile(photo: PhotoRow): ExportFile {
  return {
    directory: 'photos',
    recordId: photo.id,
    label: `${photo.unit ?? ''} ${photo.caption}`,
    extension: '.jpg',
    datedAt: photo.takenAt,
    fileKey: photo.fileKey,
  };
}

export const photoSource: ExportSource = {
  // A member without the photo log still sees the photos of the records that they may read.
  module: 'site',
  tables: [photos],
  async *generateEntries(context) {
    const { formatTime, getUserName } = context;
    const iteratePhotos = () =>
      iterateTable(context, photos, {
        sortKeys: [photos.takenAt, photos.id],
        condition: buildPhotoVisibility(context),
      });
    yield createCsvEntry(context, 'photos.csv', iteratePhotos(), {
      Taken: photo => (photo.hasCaptureTime ? formatTime(photo.takenAt) : null),
      Unit: photo => photo.unit,
      Caption: photo => photo.caption,
      'Uploaded by': photo => getUserName(photo.uploadedBy),
      Uploaded: photo => formatTime(photo.uploadedAt),
      'Added through': photo => formatEnumValue(photo.module),
      'Numbers covered': photo => photo.redacted,
      File: photo => buildFilePath(context, describeFile(photo)),
      'SHA-256': photo => photo.sha256,
      'Markup of': photo => photo.originalId,
      'Retake of': photo => photo.retakeOfId,
      'Batch ID': photo => photo.batchId,
      ID: photo => photo.id,
    });
    yield* generateFileEntries(
      context,
      photos.fileKey,
      iteratePhotos(),
      describeFile,
    );
  },
};
