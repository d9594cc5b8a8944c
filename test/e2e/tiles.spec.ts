import { openApp, saveScreenshots } from './helpers/app';
import { expect, test } from './helpers/fixtures';

test('a member sees only the tiles of their modules', async ({
  page,
  server,
  site,
}) => {
  await openApp(
    page,
    await server.createMember(site, { modules: ['photos', 'contacts'] }),
  );
  await expect(page.getByTestId(/^tile-/)).toHaveText([
    /^Photo log/,
    /^Contacts/,
    /^Export/,
    /^Guide/,
  ]);
  await saveScreenshots(page, 'home-member');
});
