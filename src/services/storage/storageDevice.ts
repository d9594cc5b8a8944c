import type { DeviceServices } from '../../device/deviceServices';

export type StorageDevice = Pick<DeviceServices, 'files' | 'keyValueStore'>;

/**
 * Entries and files share one layout: `outbox/<userId>`, `state/<userId>/<siteId>` and `cache/<userId>/<siteId>`.
 * This removes everything under `directory`.
 */
export async function removeDirectory(
  { files, keyValueStore }: StorageDevice,
  directory: string,
): Promise<void> {
  const entries = await keyValueStore.getEntries(`${directory}/`);
  await keyValueStore.removeItems(entries.map(([key]) => key));
  await files.removePath({ area: 'persistent', path: directory });
  await files.removePath({ area: 'cache', path: directory });
}
