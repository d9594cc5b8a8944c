import { listSummaryLines } from '@siteroll/core/walkthroughs/summary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { RowGroup, Section, Text } from '../ui';

/** Renders nothing when `summary` is blank. */
export function SummarySection({ summary }: { summary: string }) {
  const { t } = useTranslation('walkthroughs');
  const lines = listSummaryLines(summary);
  if (lines.length === 0) {
    return null;
  }
  return (
    <Section title={t('fields.summary')}>
      <RowGroup>
        {lines.map((line, index) => (
          <Text key={index} selectable style={styles.line}>
            {line}
          </Text>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ line: { padding: spacing.md } });
