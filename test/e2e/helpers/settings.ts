import { createPlainJpeg } from '../../helpers/testImages';
import { getField } from './accounts';
import { openApp, pressButton, setOffline } from './app';
import { expect } from './fixtures';
import { getPhotoTiles, openPhotoLog, pickFromLibrary } from './photos';

export async function openSettings(page, user) {
  await openApp(page, user);
  await pressButton(page, 'Settings');
}

/** Leaves the app offline, in Settings, with `photoCount` uploads in the outbox. */
export async function openSettingsWithUploads(page, user, photoCount) {
  await openPhotoLog(page, user);
  const jpeg = await createPlainJpeg();
  await pickFromLibrary(
    page,
    Object.fromEntries(
      Array.from({ length: photoCount }, (_value, index) => [
        `${index}.jpg`,
        jpeg,
      ]),
    ),
  );
  await setOffline(page, true);
  await pressButton(page, `Upload ${photoCount} photos`);
  await expect(getPhotoTiles(page).locator('img[src^="blob:"]')).toHaveCount(
    photoCount,
  );
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
}

/** Starts in Settings. */
export async function signOut(page) {
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
}

export async function signIn(page, email, password) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}
