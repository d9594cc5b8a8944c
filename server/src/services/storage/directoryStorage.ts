import { existsSync } from 'node:fs';
import {
  mkdir,
  open,
  opendir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from './fileStorage';

/** A new file survives a power failure only once its directory entry is flushed too. */
async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory.
  if (process.platform === 'win32') {
    return;
  }
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export async function createDirectoryStorage(
  rootDirectory: string,
): Promise<FileStorage> {
  await mkdir(rootDirectory, { recursive: true, mode: 0o700 });
  const resolvePath = (key: string) => path.join(rootDirectory, key);

  return {
    async writeFile(key, bytes) {
      const siteDirectory = path.dirname(resolvePath(key));
      const createdDirectory = await mkdir(siteDirectory, { recursive: true });
      if (createdDirectory) {
        await flushDirectory(rootDirectory);
      }
      await writeFile(resolvePath(key), bytes, { flush: true });
      await flushDirectory(siteDirectory);
    },
    readFile: key => readFile(resolvePath(key)),
    openStream: async key => (await open(resolvePath(key))).createReadStream(),
    deleteFile: key => rm(resolvePath(key), { force: true }),
    async *listFiles(siteId) {
      if (!existsSync(resolvePath(siteId))) {
        return;
      }
      for await (const entry of await opendir(resolvePath(siteId))) {
        const key = `${siteId}/${entry.name}`;
        // A request may delete the file between the listing and this call.
        const stats = await stat(resolvePath(key)).catch(() => null);
        if (stats) {
          yield { key, modifiedAt: stats.mtime, byteCount: stats.size };
        }
      }
    },
  };
}
