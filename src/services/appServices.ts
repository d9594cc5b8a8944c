import type { i18n as I18n } from 'i18next';
import type { DeviceServices } from '../device/deviceServices';
import { createApiClient } from './api/apiClient';
import { createTransport } from './api/transport';
import { loadSessionStore } from './session/sessionStore';
import { loadStateStore } from './storage/stateStore';
import { removeDirectory } from './storage/storageDevice';

type AppDevice = Pick<
  DeviceServices,
  'serverUrl' | 'files' | 'keyValueStore' | 'keychain' | 'connectivity'
>;

/** The services that exist whether or not a user is signed in. */
export async function loadAppServices(device: AppDevice, i18n: I18n) {
  const transport = createTransport(device, i18n.getFixedT(null, 'sync'));
  const [sessionStore, deviceState] = await Promise.all([
    loadSessionStore(device.keychain),
    loadStateStore(device.keyValueStore, 'device'),
  ]);
  // The app can be killed during a sign-out, and a download can finish after one.
  if (sessionStore.getState().session === null) {
    await removeDirectory(device, 'cache');
  }
  return {
    device,
    transport,
    sessionStore,
    deviceState,
    publicApi: createApiClient(transport, sessionStore, null),
  };
}

export type AppServices = Awaited<ReturnType<typeof loadAppServices>>;
