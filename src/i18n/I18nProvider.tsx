import type { Site } from '@siteroll/core/contracts/sites';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './createI18n';
import { eventOverrides } from './en/eventOverrides';

const defaultI18n = createI18n();
const eventI18n = createI18n(eventOverrides);

interface I18nProviderProps {
  /** Omitted outside a site. */
  siteKind?: Site['kind'];
  children: ReactNode;
}

/** Provides the strings for a kind of site. */
export function I18nProvider({ siteKind, children }: I18nProviderProps) {
  return (
    <I18nextProvider i18n={siteKind === 'event' ? eventI18n : defaultI18n}>
      {children}
    </I18nextProvider>
  );
}
