import Columns2 from 'lucide-react-native/icons/columns-2';
import { useTranslation } from 'react-i18next';
import { Comparison } from '../../components/compare/Comparison';
import { QueryFallback } from '../../components/site/QueryFallback';
import { SiteScreen } from '../../components/site/SiteScreen';
import { EmptyState } from '../../components/ui';
import { useUnitTimeline } from '../../hooks/compare/useUnitTimeline';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import type { ScreenProps } from '../../navigation/routes';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { unit, photoId } = route.params;
  const { t } = useTranslation('compare');
  const formatUnit = useFormatUnit();
  const timeline = useUnitTimeline(unit);
  const title =
    unit === null ? t('title') : t('unitTitle', { unit: formatUnit(unit) });
  const initialPhotoId = photoId ?? timeline.items[0]?.id;

  return initialPhotoId ? (
    <Comparison
      title={title}
      initialPhotoId={initialPhotoId}
      timeline={timeline}
    />
  ) : (
    <SiteScreen layout="fixed" title={title}>
      <QueryFallback query={timeline}>
        <EmptyState
          icon={Columns2}
          title={t('emptyTitle')}
          message={t('singlePhotoHint')}
        />
      </QueryFallback>
    </SiteScreen>
  );
}
