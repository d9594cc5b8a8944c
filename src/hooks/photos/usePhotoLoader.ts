import { useDevice } from '../../device/DeviceContext';
import type { FileCache } from '../../services/cache/fileCache';
import {
  createPhotoLoader,
  type PhotoLoader,
} from '../../services/photos/photoLoader';
import { useAccount } from '../app/useAccount';

const loadersByCache = new WeakMap<FileCache, PhotoLoader>();

/** The account's one loader, whose download queues all screens share. */
export function usePhotoLoader(): PhotoLoader {
  const device = useDevice();
  const account = useAccount();
  const loader =
    loadersByCache.get(account.fileCache) ?? createPhotoLoader(device, account);
  loadersByCache.set(account.fileCache, loader);
  return loader;
}
