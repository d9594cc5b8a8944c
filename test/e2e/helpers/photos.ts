import { expect } from '@playwright/test';
import { getButton, openApp, openTile } from './app';
import { pickFiles } from './device';

export async function openPhotoLog(page, user) {
  await openApp(page, user);
  await openTile(page, 'photos');
}

export function getPhotoTiles(page) {
  return page.getByTestId('photo-tile').filter({ visible: true });
}

/** Picks each buffer under its key as the file name, always with the media type of a JPEG. */
export function pickFromLibrary(page, buffersByName) {
  return pickFiles(
    getButton(page, 'Add from library'),
    Object.entries(buffersByName).map(([name, buffer]) => ({
      name,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

/** Waits until the log of the site behind `photoClient` has `photoCount` photos, and returns them. */
export async function waitForPhotos(photoClient, photoCount) {
  await expect.poll(() => photoClient.listPhotos()).toHaveLength(photoCount);
  return photoClient.listPhotos();
}

/** Resolves when the server responds to the next photo upload. */
export function waitForUpload(page) {
  return page.waitForResponse(
    response =>
      response.request().method() === 'POST' &&
      response.url().endsWith('/photos'),
  );
}
