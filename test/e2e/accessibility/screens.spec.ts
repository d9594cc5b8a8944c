import { readdirSync, readFileSync } from 'node:fs';
import { openApp } from '../helpers/app';
import { expect, test } from '../helpers/fixtures';
import { auditScreens } from './auditScreens';
import { demoVisits, emptySiteVisits, signedOutVisits } from './visits';

/** Parses the registries, because importing them needs React Native. */
function listRegisteredScreenNames(): string[] {
  return readdirSync('src/screens').flatMap(directory => {
    const source = readFileSync(`src/screens/${directory}/screens.ts`, 'utf8');
    return [...source.matchAll(/defineScreen\(\s*'(\w+)'/g)].map(
      match => match[1],
    );
  });
}

test.slow();

test('accessibility: every registered screen has a visit', () => {
  const visitedNames = [
    signedOutVisits,
    emptySiteVisits,
    ...Object.values(demoVisits),
  ]
    .flat()
    .map(([name]) => name.split('-')[0]);

  expect(new Set(visitedNames)).toEqual(new Set(listRegisteredScreenNames()));
});

for (const [groupName, visits] of Object.entries(demoVisits)) {
  test(`accessibility: ${groupName}`, async ({ page, demo }) => {
    await openApp(page, demo.owner);
    await auditScreens(page, visits);
  });
}

test('accessibility: empty states', async ({ page, owner, site: _site }) => {
  await openApp(page, owner);
  await auditScreens(page, emptySiteVisits);
});

test('accessibility: signed-out screens', async ({ page }) => {
  await page.goto('/app.html');
  await auditScreens(page, signedOutVisits);
});
