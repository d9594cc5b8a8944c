import type { DocumentPicker } from '../../../src/device/documentPicker';
import type { NamedFile } from '../../../src/device/files';
import type { PhotoPicker } from '../../../src/device/photoPicker';
import { writeTemporaryBlob } from './blobStore';

function selectFiles(options: {
  accept?: string;
  multiple?: boolean;
}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  document.body.append(input);
  return new Promise(resolve => {
    function handleClose() {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

async function importFile(file: File): Promise<NamedFile> {
  // A `File` only references the disk, so its content is copied.
  const content = new Blob([await file.arrayBuffer()]);
  return {
    file: await writeTemporaryBlob(content),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
  };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const selectedFiles = await selectFiles({
      accept: 'image/*,.heic',
      multiple: maxCount > 1,
    });
    return Promise.all(selectedFiles.map(importFile));
  },
};

export const documentPicker: DocumentPicker = {
  async pickDocument(maxByteCount) {
    const [file] = await selectFiles({});
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { status: 'tooLarge', name: file.name, byteCount: file.size };
    }
    return {
      status: 'picked',
      document: await importFile(file),
      byteCount: file.size,
    };
  },
};
