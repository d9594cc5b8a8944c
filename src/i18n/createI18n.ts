// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Initializes synchronously, so `createI18n().getFixedT(null, namespace)` works outside React. */
export function createI18n(overrides: ResourceLanguage = {}): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: {},
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text. HTML builders escape their own input.
    interpolation: { escapeValue: false },
  });
  for (const [namespace, strings] of [
    ...Object.entries(en),
    ...Object.entries(overrides),
  ]) {
    // The flags are `deep` and `overwrite`. i18next copies `strings`, so `en` is not modified.
    instance.addResourceBundle('en', namespace, strings, true, true);
  }
  return instance;
}
