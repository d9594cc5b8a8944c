import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Writes `content` to `filePath` and creates its parent directories. */
export async function writeOutputFile(
  filePath: string,
  content: string | Uint8Array,
): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}
