import { limits } from '@siteroll/core/limits';
import Images from 'lucide-react-native/icons/images';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportActions } from '../../components/photoReport/ReportActions';
import { ReportFilter } from '../../components/photoReport/ReportFilter';
import { ReportPhotoList } from '../../components/photoReport/ReportPhotoList';
import { QueryFallback } from '../../components/site/QueryFallback';
import { SiteScreen } from '../../components/site/SiteScreen';
import {
  Banner,
  EmptyState,
  RowGroup,
  SwitchRow,
  Text,
} from '../../components/ui';
import { useReportPhotos } from '../../hooks/photoReport/useReportPhotos';
import type { ScreenProps } from '../../navigation/routes';
import type { PhotoFilter } from '../../services/photos/photoFilter';

export function PhotoReportScreen({ route }: ScreenProps<'PhotoReport'>) {
  const { unit, selection, isPair = false } = route.params;
  const { t } = useTranslation('photoReport');
  const [filter, setFilter] = useState<PhotoFilter>({ unit });
  const [isMarkupIncluded, setIsMarkupIncluded] = useState(true);
  const { candidates, isOverLimit, query } = useReportPhotos(filter, selection);
  const photos = candidates.filter(
    photo => isMarkupIncluded || !photo.isMarkup,
  );
  const limit = limits.photosPerReport;

  function renderPhotos() {
    if (isOverLimit) {
      return <Banner isInline message={t('overLimit', { limit })} />;
    }
    return photos.length > 0 ? (
      <ReportPhotoList photos={photos} />
    ) : (
      <QueryFallback query={query}>
        <EmptyState
          icon={Images}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      </QueryFallback>
    );
  }

  return (
    <SiteScreen
      title={t('title')}
      footer={<ReportActions photos={photos} isPair={isPair} />}
    >
      <Text variant="caption" tone="secondary">
        {t('description', { limit })}
      </Text>
      {!selection && <ReportFilter filter={filter} onChange={setFilter} />}
      {candidates.some(photo => photo.isMarkup) && (
        <RowGroup>
          <SwitchRow
            icon={PenLine}
            title={t('includeMarkup')}
            subtitle={t('includeMarkupHint')}
            value={isMarkupIncluded}
            onChange={setIsMarkupIncluded}
          />
        </RowGroup>
      )}
      {renderPhotos()}
    </SiteScreen>
  );
}
