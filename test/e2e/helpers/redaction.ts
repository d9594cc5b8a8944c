import { getButton } from './app';

/** OCR in WebAssembly takes far longer than other actions on a loaded machine. */
export const OCR_TIMEOUT_MS = 90_000;

/** Resolves with the confirm button once the review screen has its result. */
export async function waitForRedaction(page) {
  const confirmButton = getButton(page, 'Use this photo');
  await confirmButton.waitFor({ timeout: OCR_TIMEOUT_MS });
  return confirmButton;
}

export async function confirmRedaction(page) {
  await (await waitForRedaction(page)).click();
}

export function getRedactionCanvas(page) {
  return page.getByRole('img', { name: /^Payment photo with/ });
}
