import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import List from 'lucide-react-native/icons/list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatByteSize } from '../../i18n/formatters';
import type { StorageUsage } from '../../services/storage/measureStorage';
import { radii, spacing, useTheme } from '../../theme';
import { Card, Row, RowGroup, Text } from '../ui';

const categories = [
  { key: 'cachedFiles', icon: Images, tone: 'brand' },
  { key: 'cachedRecords', icon: List, tone: 'info' },
  { key: 'drafts', icon: PencilLine, tone: 'violet' },
  { key: 'outbox', icon: CloudUpload, tone: 'caution' },
] as const;

export function StorageBreakdown({ usage }: { usage: StorageUsage }) {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const totalByteCount = categories.reduce(
    (total, { key }) => total + usage[key],
    0,
  );
  const usedCategories = categories.filter(({ key }) => usage[key] > 0);

  return (
    <>
      <Card style={styles.summary}>
        <View accessible>
          <Text variant="caption" tone="secondary">
            {t('storage.total')}
          </Text>
          <Text variant="display" isTabular>
            {formatByteSize(totalByteCount)}
          </Text>
        </View>
        <View aria-hidden style={styles.bar}>
          {usedCategories.map(({ key, tone }) => (
            <View
              key={key}
              style={[
                styles.segment,
                { flex: usage[key], backgroundColor: colors[tone] },
              ]}
            />
          ))}
        </View>
      </Card>
      <RowGroup>
        {categories.map(({ key, icon, tone }) => (
          <Row
            key={key}
            testID={`storage-${key}`}
            icon={icon}
            tone={tone}
            title={t(`storage.categories.${key}.title`)}
            subtitle={t(`storage.categories.${key}.description`)}
            trailing={
              <Text variant="label" isTabular>
                {formatByteSize(usage[key])}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
  bar: {
    height: spacing.md,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  segment: { minWidth: spacing.xs },
});
