import { FlashList } from '@shopify/flash-list';
import { matchesSearch } from '@siteroll/core/lists/matchesSearch';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import licenses from '../../../generated/licenses.json';
import {
  EmptyState,
  Row,
  RowGroupItem,
  Screen,
  SearchField,
  Sheet,
  Text,
} from '../../components/ui';
import { joinDetails } from '../../i18n/formatters';
import { spacing } from '../../theme';

type Notice = (typeof licenses.notices)[number];

export function LicensesScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const [query, setQuery] = useState('');
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);
  const notices = licenses.notices.filter(notice =>
    matchesSearch(query, [notice.name, notice.license]),
  );

  // iOS draws nothing for a single text view that is as tall as the longest licenses.
  function listParagraphs({ textIndex, license }: Notice): string[] {
    return (
      licenses.texts[textIndex] || t('licenses.noText', { license })
    ).split('\n\n');
  }

  return (
    <Screen title={t('licenses.title')} layout="fixed">
      <View style={styles.search}>
        <SearchField
          label={t('licenses.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {notices.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('common:states.noMatches', { query })}
        />
      ) : (
        <FlashList
          data={notices}
          keyExtractor={notice => notice.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item: notice, index }) => (
            <RowGroupItem
              isFirst={index === 0}
              isLast={index === notices.length - 1}
            >
              <Row
                title={notice.name}
                subtitle={joinDetails([notice.version, notice.license])}
                onPress={() => setOpenNotice(notice)}
              />
            </RowGroupItem>
          )}
        />
      )}
      {openNotice && (
        <Sheet
          isOpen
          title={openNotice.name}
          onClose={() => setOpenNotice(null)}
        >
          {listParagraphs(openNotice).map((paragraph, index) => (
            <Text key={index} variant="caption" tone="secondary" selectable>
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
