import type {
  RecordSummary,
  SearchResult,
} from '@siteroll/core/contracts/search';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDescribeStatus } from '../../hooks/search/useDescribeStatus';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { joinDetails } from '../../i18n/formatters';
import { getRecordAppearance } from '../../modules/recordAppearance';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { sizes } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Row, Text } from '../ui';

interface RecordSummaryRowProps {
  record: RecordSummary;
  excerpt?: SearchResult['excerpt'];
  onOpen?(): void;
}

/** A search result or citation, which opens its record. */
export function RecordSummaryRow({
  record,
  excerpt = [],
  onOpen,
}: RecordSummaryRowProps) {
  const { t } = useTranslation('search');
  const describeStatus = useDescribeStatus();
  const formatUnit = useFormatUnit();
  const openRecord = useOpenRecord();
  const typeLabel = t(`types.${record.type}`);

  function handlePress() {
    Keyboard.dismiss();
    onOpen?.();
    openRecord(record);
  }

  return (
    <Row
      {...getRecordAppearance(record.type)}
      title={record.title || typeLabel}
      subtitle={joinDetails([
        record.title && typeLabel,
        record.unit && formatUnit(record.unit),
        describeStatus(record),
      ])}
      leading={
        record.photoId ? (
          <PhotoThumbnail photoId={record.photoId} size={sizes.iconWell} />
        ) : undefined
      }
      onPress={handlePress}
    >
      {excerpt.length > 0 && (
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {excerpt.map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} variant="caption" weight="semibold">
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      )}
    </Row>
  );
}
