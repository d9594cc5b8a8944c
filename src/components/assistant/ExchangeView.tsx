import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Exchange } from '../../services/assistant/exchanges';
import { parseAnswer } from '../../services/assistant/parseAnswer';
import { spacing, useTheme } from '../../theme';
import { RecordSummaryRow } from '../search/RecordSummaryRow';
import { RowGroup, Text } from '../ui';
import { Bubble, BUBBLE_MAX_WIDTH } from './Bubble';

interface ExchangeViewProps {
  exchange: Exchange;
  /** Set on the first exchange of a day. */
  dayLabel?: string;
}

export function ExchangeView({
  exchange: { question, answer },
  dayLabel,
}: ExchangeViewProps) {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  return (
    <View style={styles.exchange}>
      {dayLabel ? (
        <Text variant="overline" tone="secondary" align="center">
          {dayLabel}
        </Text>
      ) : null}
      <Bubble author="user">
        <Text selectable style={{ color: colors.textInverse }}>
          {question}
        </Text>
      </Bubble>
      <Bubble author="assistant">
        {answer?.text ? (
          <Text selectable>
            {parseAnswer(answer.text).map(({ text, isBold }, index) =>
              isBold ? (
                <Text key={index} weight="semibold">
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        ) : (
          <View style={styles.waiting}>
            <ActivityIndicator
              aria-hidden
              size="small"
              color={colors.textSecondary}
            />
            <Text tone="secondary" style={styles.waitingLabel}>
              {t('waiting')}
            </Text>
          </View>
        )}
        {answer?.isPartial && (
          <Text variant="caption" tone="secondary">
            {t('partial')}
          </Text>
        )}
      </Bubble>
      {answer && answer.citations.length > 0 && (
        <RowGroup style={styles.citations}>
          {answer.citations.map(citation => (
            <RecordSummaryRow
              key={`${citation.type} ${citation.id}`}
              record={citation}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.md, paddingBottom: spacing.md },
  waiting: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  waitingLabel: { flexShrink: 1 },
  citations: { width: BUBBLE_MAX_WIDTH },
});
