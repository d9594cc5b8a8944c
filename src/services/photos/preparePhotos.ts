import type { DeviceServices } from '../../device/deviceServices';
import type { NamedFile } from '../../device/files';
import { preparePhoto, type PreparedPhoto } from './preparePhoto';

export interface PreparationState {
  index: number;
  count: number;
}

export interface PreparationResult {
  photos: PreparedPhoto[];
  failures: { name: string; error: unknown }[];
  /** The number of sources past `maxCount`. */
  skippedCount: number;
}

interface PreparationOptions {
  timeZone: string;
  maxCount: number;
  onProgress(state: PreparationState): void;
}

/** Prepares picked files one at a time to bound memory, and deletes every source. A failure does not stop the rest. */
export async function preparePhotos(
  device: Pick<DeviceServices, 'files' | 'imageCodec'>,
  sources: NamedFile[],
  { timeZone, maxCount, onProgress }: PreparationOptions,
): Promise<PreparationResult> {
  const count = Math.min(sources.length, maxCount);
  const result: PreparationResult = {
    photos: [],
    failures: [],
    skippedCount: sources.length - count,
  };
  for (const [index, { file, name }] of sources.slice(0, count).entries()) {
    onProgress({ index, count });
    try {
      result.photos.push(await preparePhoto(device, file, timeZone));
    } catch (error) {
      result.failures.push({ name, error });
    }
  }
  await Promise.all(
    sources.map(source => device.files.removePath(source.file)),
  );
  return result;
}
