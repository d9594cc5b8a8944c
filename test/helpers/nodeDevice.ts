import { existsSync } from 'node:fs';
import {
  cp,
  mkdir,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

function createFiles(getRootDirectory) {
  const resolvePath = file =>
    path.join(getRootDirectory(), file.area, file.path);

  async function writeBytes(file, bytes) {
    await mkdir(path.dirname(resolvePath(file)), { recursive: true });
    await writeFile(resolvePath(file), bytes);
  }

  return {
    writeBytes,
    readBytes: async (file, maxByteCount) =>
      (await readFile(resolvePath(file))).subarray(0, maxByteCount),
    copyFile: (source, destination) =>
      cp(resolvePath(source), resolvePath(destination)),
    removePath: target =>
      rm(resolvePath(target), { recursive: true, force: true }),
    listDirectory: async directory =>
      existsSync(resolvePath(directory)) ? readdir(resolvePath(directory)) : [],
    getByteCount: async file => (await stat(resolvePath(file))).size,
    getUri: async file =>
      existsSync(resolvePath(file)) ? resolvePath(file) : null,
    async downloadFile({ url, headers, signal }, destination) {
      const response = await fetch(url, { headers, signal });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.status === 200) {
        await writeBytes(destination, bytes);
      }
      return { status: response.status };
    },
    async appendToForm(form, field, { file, name, mimeType }) {
      form.append(
        field,
        new Blob([await readFile(resolvePath(file))], { type: mimeType }),
        name,
      );
    },
  };
}

/** Storage and connectivity for running the app's services in Node. Files are stored under `device.rootDirectory`. */
export function createNodeDevice(serverUrl, rootDirectory) {
  const entries = new Map();
  const connectivityListeners = new Set();
  let secret = null;
  let isOnline = true;

  const device = {
    serverUrl,
    rootDirectory,
    entries,
    files: createFiles(() => device.rootDirectory),
    keyValueStore: {
      getItem: async key => entries.get(key) ?? null,
      async setItem(key, value) {
        entries.set(key, value);
      },
      removeItems: async keys => keys.forEach(key => entries.delete(key)),
      getEntries: async keyPrefix =>
        [...entries].filter(([key]) => key.startsWith(keyPrefix)),
    },
    keychain: {
      readSecret: async () => secret,
      async writeSecret(nextSecret) {
        secret = nextSecret;
      },
      async removeSecret() {
        secret = null;
      },
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      connectivityListeners.forEach(listener => listener(isOnline));
    },
  };
  return device;
}
