import type { ExportSummary } from '@siteroll/core/contracts/export';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSite } from '../../hooks/sites/useSite';
import { formatByteSize } from '../../i18n/formatters';
import { tiles } from '../../modules/tiles';
import { spacing } from '../../theme';
import { Badge, IconWell, Row, RowGroup, Section, Text } from '../ui';

export function ExportContents({ summary }: { summary: ExportSummary }) {
  const { t } = useTranslation(['siteExport', 'common']);
  const { name, role } = useSite();
  const canReadDocuments = usePermission('documents', 'read');
  return (
    <>
      <View style={styles.hero}>
        <IconWell icon={FolderArchive} tone="violet" size={64} />
        <Text role="heading" aria-level={2} variant="title" align="center">
          {t('heading', { name })}
        </Text>
        <Text tone="secondary" align="center">
          {t('message')}
        </Text>
        {summary.estimatedByteCount > 0 && (
          <View>
            <Badge
              tone="violet"
              label={t('estimate', {
                size: formatByteSize(summary.estimatedByteCount),
              })}
            />
          </View>
        )}
      </View>
      <Section title={t('contents')}>
        <RowGroup>
          <Row
            icon={tiles.photos.icon}
            title={t('common:photoCount', { count: summary.photoCount })}
            subtitle={t('filesByDate')}
          />
          {canReadDocuments && (
            <Row
              icon={tiles.documents.icon}
              tone="info"
              title={t('documents', { count: summary.documentCount })}
              subtitle={t('documentsHint')}
            />
          )}
          <Row
            icon={Table}
            tone="violet"
            title={t('spreadsheets')}
            subtitle={t('spreadsheetsHint')}
          />
        </RowGroup>
        <Text variant="caption" tone="secondary">
          {t(`exclusions.${role}`)}
        </Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
