import type { Page } from '@playwright/test';
import type { ScreenName } from '../../../src/navigation/routes';
import { getField } from '../helpers/accounts';
import { getButton, openTile, pressButton } from '../helpers/app';
import { pickFiles } from '../helpers/device';

/** A string or a pattern presses the first button with that accessible name. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** `steps` start where the previous visit ended. `heading` identifies the screen that they open. */
export type Visit = [
  name: ScreenName | `${ScreenName}-${string}`,
  heading: string | RegExp,
  ...steps: Step[],
];

export function runStep(page: Page, step: Step) {
  return typeof step === 'function'
    ? step(page)
    : getButton(page, step).first().click();
}

export async function returnHome(page: Page) {
  const backButton = getButton(page, 'Back');
  const siteSwitcher = getButton(page, /, switch site$/);
  await backButton.or(siteSwitcher).waitFor();
  if (await backButton.isVisible()) {
    await pressButton(page, 'Back');
    await returnHome(page);
  }
}

export function pressTile(tileKey: string): Step {
  return async page => {
    await returnHome(page);
    await openTile(page, tileKey);
  };
}

export function pressRadio(name: string | RegExp): Step {
  return page => page.getByRole('radio', { name }).click();
}

export function fillField(label: string, text: string): Step {
  return page => getField(page, label).fill(text);
}

export function chooseFiles(
  buttonName: string | RegExp,
  ...paths: string[]
): Step {
  return page => pickFiles(getButton(page, buttonName), paths);
}
