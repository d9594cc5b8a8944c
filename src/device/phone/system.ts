import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance, Linking } from 'react-native';
import { getCurrencies, getLocales, getTimeZone } from 'react-native-localize';
import type { ThemePreference } from '../../theme';
import type { Clipboard } from '../clipboard';
import type { Connectivity } from '../connectivity';
import { hasAllowedScheme, type Links } from '../links';
import { getDateOrder, type Locale } from '../locale';
import type { WakeLock } from '../wakeLock';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google address. A server on the local network needs no internet access either.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

export const clipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: async text => NativeClipboard.setString(text),
};

export const links: Links = {
  async openUrl(url) {
    if (!hasAllowedScheme(url)) {
      return false;
    }
    return Linking.openURL(url).then(
      () => true,
      () => false,
    );
  },

  openAppSettings: () => Linking.openSettings(),
};

export function getLanguageTag(): string {
  return getLocales()[0]?.languageTag ?? 'en-US';
}

export const locale: Locale = {
  getRegionalSettings: () => ({
    timeZone: getTimeZone(),
    currency: getCurrencies()[0] ?? 'USD',
    dateOrder: getDateOrder(getLanguageTag()),
  }),
};

export function applyNativeTheme(preference: ThemePreference): void {
  Appearance.setColorScheme(
    preference === 'system' ? 'unspecified' : preference,
  );
}

export const wakeLock: WakeLock = {
  acquireLock() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
