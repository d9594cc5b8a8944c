import type { RecordType } from '@siteroll/core/contracts/recordLink';
import { limits } from '@siteroll/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchResults } from '../../components/search/SearchResults';
import { SearchStart } from '../../components/search/SearchStart';
import { SiteScreen } from '../../components/site/SiteScreen';
import { SearchField } from '../../components/ui';
import { useSearch } from '../../hooks/search/useSearch';
import { spacing } from '../../theme';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const [inputText, setInputText] = useState('');
  const [type, setType] = useState<RecordType | null>(null);
  const search = useSearch(inputText, type);

  function handleChangeText(text: string) {
    setInputText(text);
    setType(null);
  }

  return (
    <SiteScreen title={t('title')} layout="fixed">
      <SearchField
        autoFocus
        label={t('field')}
        value={inputText}
        maxLength={limits.searchCharacters}
        onChangeText={handleChangeText}
        style={styles.field}
      />
      {search.text === '' ? (
        <SearchStart onSelect={handleChangeText} />
      ) : (
        <SearchResults search={search} type={type} onChangeType={setType} />
      )}
    </SiteScreen>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
});
