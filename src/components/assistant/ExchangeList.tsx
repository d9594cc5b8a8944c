import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatRelativeDay } from '../../i18n/formatters';
import type { Exchange } from '../../services/assistant/exchanges';
import { spacing } from '../../theme';
import { IconButton } from '../ui';
import { ExchangeView } from './ExchangeView';

const SCROLL_BUTTON_OFFSET = 120;

interface ExchangeListProps {
  /** Newest first. */
  exchanges: Exchange[];
  onLoadEarlier(): void;
}

/** The list is inverted, so it stays on the latest message as an answer grows or the keyboard opens. */
export function ExchangeList({ exchanges, onLoadEarlier }: ExchangeListProps) {
  const { t } = useTranslation('assistant');
  const { t: translateCommon } = useTranslation();
  const { timeZone } = useSite();
  const today = useToday();
  const listRef = useRef<FlatList<Exchange>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const latestId = exchanges[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [latestId]);

  function getDayLabel(exchange: Exchange, previousExchange?: Exchange) {
    const date = getCalendarDate(exchange.at, timeZone);
    const previousDate = previousExchange
      ? getCalendarDate(previousExchange.at, timeZone)
      : today;
    return date === previousDate
      ? undefined
      : formatRelativeDay(translateCommon, date, today);
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        data={exchanges}
        renderItem={({ item, index }) => (
          <ExchangeView
            exchange={item}
            dayLabel={getDayLabel(item, exchanges[index + 1])}
          />
        )}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onEndReached={onLoadEarlier}
        onScroll={event =>
          setIsScrolledBack(
            event.nativeEvent.contentOffset.y > SCROLL_BUTTON_OFFSET,
          )
        }
      />
      {isScrolledBack && (
        <IconButton
          icon={ArrowDown}
          variant="secondary"
          label={t('scrollToLatest')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.scrollButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Inversion swaps top and bottom: a short chat starts under the header.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  scrollButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
