import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPreview } from '../../../dev/preview/previewServer';

export default async function buildPreviewForTests() {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'siteroll-preview-'),
  );
  await buildPreview(outputDirectory);
  // A page of the app's origin from which tests write to its storage.
  await writeFile(
    path.join(outputDirectory, 'blank.html'),
    '<link rel="icon" href="data:,">',
  );
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
