import countryToCurrency from 'country-to-currency';
import type { Clipboard } from '../../../src/device/clipboard';
import type { Connectivity } from '../../../src/device/connectivity';
import { hasAllowedScheme, type Links } from '../../../src/device/links';
import { getDateOrder, type Locale } from '../../../src/device/locale';
import type { WakeLock } from '../../../src/device/wakeLock';
import type { ThemePreference } from '../../../src/theme';

const currenciesByRegion: Record<string, string> = countryToCurrency;

export const connectivity: Connectivity = {
  subscribe(listener) {
    // The dev tools dispatch these events without changing `navigator.onLine`.
    const handleEvent = (event: Event) => listener(event.type === 'online');
    window.addEventListener('online', handleEvent);
    window.addEventListener('offline', handleEvent);
    listener(navigator.onLine);
    return () => {
      window.removeEventListener('online', handleEvent);
      window.removeEventListener('offline', handleEvent);
    };
  },
};

export const clipboard: Clipboard = {
  readText: () => navigator.clipboard.readText().catch(() => ''),
  writeText: text => navigator.clipboard.writeText(text),
};

export const links: Links = {
  async openUrl(url) {
    if (!hasAllowedScheme(url)) {
      return false;
    }
    window.open(url, '_blank', 'noopener,noreferrer');
    return true;
  },

  async openAppSettings() {
    // eslint-disable-next-line no-alert -- a page cannot open the browser's settings
    window.alert('Change this permission in your browser’s site settings.');
  },
};

export const locale: Locale = {
  getRegionalSettings() {
    const { locale: languageTag, timeZone } =
      new Intl.DateTimeFormat().resolvedOptions();
    const { region = 'US' } = new Intl.Locale(languageTag).maximize();
    return {
      timeZone,
      currency: currenciesByRegion[region] ?? 'USD',
      dateOrder: getDateOrder(languageTag),
    };
  },
};

export const wakeLock: WakeLock = {
  acquireLock() {
    // A browser rejects the request of a hidden or headless page.
    const request = navigator.wakeLock.request('screen').catch(() => null);
    return () => request.then(sentinel => sentinel?.release());
  },
};

export function applyNativeTheme(preference: ThemePreference): void {
  document.documentElement.style.colorScheme =
    preference === 'system' ? 'light dark' : preference;
}
