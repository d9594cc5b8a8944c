import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import { createSiteClient } from '../../helpers/siteClient';
import { pressButton } from './app';
import { readShareSheet } from './device';

export function getSegmentCards(page) {
  return page.getByTestId('segment').filter({ visible: true });
}

export async function fetchLatestWalkthrough(user, site) {
  const { items } = await createSiteClient(user, site).callRoute(
    walkthroughRoutes.list,
  );
  return items[0];
}

export async function fetchSegmentTexts(user, site) {
  const walkthrough = await fetchLatestWalkthrough(user, site);
  return walkthrough?.segments.map(segment => segment.text);
}

export async function exportPdf(page, buttonName = 'Export PDF') {
  await pressButton(page, buttonName);
  const { files } = await readShareSheet(page);
  return files[0].bytes;
}
