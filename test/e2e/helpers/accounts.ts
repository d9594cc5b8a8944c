import { waitForCode } from '../../helpers/mail';
import { pressButton } from './app';

/** Ignores the screens under the top one, which stay mounted. */
export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function enterCode(page, server, email) {
  await getField(page, 'Code').fill(await waitForCode(server, email));
}

/** Completes the open sign-up form, whose e-mail field already holds `email`. */
export async function submitSignUp(page, server, email) {
  await getField(page, 'Your name').fill('Ana Ruiz');
  await getField(page, 'Password').fill('first-password');
  await pressButton(page, 'Continue');
  await enterCode(page, server, email);
}
