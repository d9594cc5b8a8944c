import type { PhotoPicker } from '../../../src/device/photoPicker';
import { writeTemporaryBlob } from '../device/blobStore';

// The tools and the app's iframe share one sessionStorage.
const STORAGE_KEY = 'selectedSamples';

export function getSampleUrl(name: string): string {
  return `/dev/samples/${name}`;
}

export function loadSelectedSamples(): string[] {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '[]') as string[];
}

export function saveSelectedSamples(names: string[]): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(names));
}

/** Returns the samples selected in the dev tools, if there are any, in place of opening the file dialog. */
export function addSampleSelection(photoPicker: PhotoPicker): PhotoPicker {
  return {
    async pickPhotos(maxCount) {
      const names = loadSelectedSamples().slice(0, maxCount);
      if (names.length === 0) {
        return photoPicker.pickPhotos(maxCount);
      }
      saveSelectedSamples([]);
      return Promise.all(
        names.map(async name => {
          const response = await fetch(getSampleUrl(name));
          return {
            name,
            mimeType: 'image/jpeg',
            file: await writeTemporaryBlob(await response.blob()),
          };
        }),
      );
    },
  };
}
