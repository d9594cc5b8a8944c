import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useGuideAccess } from './useGuideAccess';

/** Translates a key in the version for the user's role, or else in the shared version. */
export function useGuideText(): (key: ParseKeys<'guide'>) => string {
  const { t } = useTranslation('guide');
  const { role } = useGuideAccess();
  return key => t(`${key}_${role}`, { defaultValue: t(key) });
}
