import { formatAmount } from '@siteroll/core/money/formatAmount';
import { useTranslation } from 'react-i18next';
import { useIsNarrowWindow } from '../../hooks/app/useIsNarrowWindow';
import type { AttentionEntry } from '../../hooks/home/useAttentionList';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { getRecordAppearance } from '../../modules/recordAppearance';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { sizes } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { BadgeRow, DueBadge, Row } from '../ui';

export function AttentionRow({ entry }: { entry: AttentionEntry }) {
  const { t } = useTranslation('home');
  const formatUnit = useFormatUnit();
  const openRecord = useOpenRecord();
  const isNarrow = useIsNarrowWindow();
  const { item, site, today } = entry;
  const title = item.amount
    ? t('attention.titleWithAmount', {
        title: item.title,
        amount: formatAmount(item.amount, site.currency),
      })
    : item.title;
  const badge = item.dueDate ? (
    <DueBadge dueDate={item.dueDate} today={today} />
  ) : null;

  return (
    <Row
      testID="attention-row"
      title={title}
      subtitle={
        item.unit ? `${site.name} · ${formatUnit(item.unit)}` : site.name
      }
      {...getRecordAppearance(item.type)}
      leading={
        item.photoId ? (
          <PhotoThumbnail
            siteId={site.id}
            photoId={item.photoId}
            size={sizes.iconWell}
          />
        ) : undefined
      }
      trailing={!isNarrow && badge}
      hasChevron={false}
      onPress={() => openRecord(item)}
    >
      {isNarrow && badge && <BadgeRow>{badge}</BadgeRow>}
    </Row>
  );
}
