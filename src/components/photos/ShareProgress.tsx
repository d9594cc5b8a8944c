import { useTranslation } from 'react-i18next';
import type { LoadProgress } from '../../services/photos/loadAttachments';
import { ProgressBar, Text } from '../ui';

export function ShareProgress({ loadedCount, totalCount }: LoadProgress) {
  const { t } = useTranslation('photos');
  if (totalCount === 0) {
    return null;
  }
  const label = t('shareProgress', { loadedCount, totalCount });
  return (
    <>
      <Text variant="label" isTabular>
        {label}
      </Text>
      <ProgressBar label={label} value={loadedCount} maximum={totalCount} />
    </>
  );
}
