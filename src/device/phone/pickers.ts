import {
  CachesDirectoryPath,
  exists,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { DocumentPicker } from '../documentPicker';
import { createTemporaryPath } from '../fileNames';
import type { LocalFile, NamedFile } from '../files';
import type { PhotoPicker } from '../photoPicker';
import { files } from './files';
import {
  convertUriToPath,
  moveToTemporaryArea,
  removeMatchingEntries,
} from './paths';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

/**
 * Deletes the photo picker's own copies, which may show unredacted numbers. On Android it makes
 * a second copy of each photo, and on both platforms copies remain if the app is killed during a pick.
 */
export function removePickerCopies(): Promise<void> {
  return Platform.OS === 'android'
    ? removeMatchingEntries(CachesDirectoryPath, name =>
        name.startsWith('rn_image_picker_lib_temp_'),
      )
    : removeMatchingEntries(TemporaryDirectoryPath, name =>
        /\.(jpe?g|png|gif)$/.test(name),
      );
}

async function importAsset({ uri, fileName, type }: Asset): Promise<NamedFile> {
  if (!uri) {
    throw new Error('launchImageLibrary returned an asset with no uri');
  }
  // iOS writes no file for a photo that it cannot download from iCloud. That must not reject the other photos.
  const path = convertUriToPath(uri);
  return {
    file: (await exists(path))
      ? await moveToTemporaryArea(path, '.jpg')
      : createTemporaryPath('.jpg'),
    name: fileName ?? 'photo',
    mimeType: type ?? UNKNOWN_MIME_TYPE,
  };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Any other mode re-encodes HEIC on Android, which drops the capture time.
      assetRepresentationMode: 'current',
    });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed: ${errorMessage ?? errorCode}`,
      );
    }
    return Promise.all(assets.map(importAsset)).finally(removePickerCopies);
  },
};

async function selectDocument() {
  try {
    const [selection] = await pick({ mode: 'import' });
    return selection;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function importDocument(uri: string): Promise<LocalFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return moveToTemporaryArea(convertUriToPath(copy.localUri), '.bin');
}

export const documentPicker: DocumentPicker = {
  async pickDocument(maxByteCount) {
    const selection = await selectDocument();
    if (!selection) {
      return { status: 'cancelled' };
    }
    const name = selection.name ?? 'document';
    if (selection.size !== null && selection.size > maxByteCount) {
      return { status: 'tooLarge', name, byteCount: selection.size };
    }

    // Some Android providers report no size, so the copy is measured too.
    const file = await importDocument(selection.uri);
    const byteCount = await files.getByteCount(file);
    if (byteCount > maxByteCount) {
      await files.removePath(file);
      return { status: 'tooLarge', name, byteCount };
    }
    const mimeType = selection.type ?? UNKNOWN_MIME_TYPE;
    return { status: 'picked', document: { file, name, mimeType }, byteCount };
  },
};
