import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UnitDraft } from '../../services/sites/siteForm';
import { spacing } from '../../theme';
import { Chip, SearchField, Text } from '../ui';
import { UnitSheet } from './UnitSheet';

/** The chips are not virtualized, so a longer list is searched. */
const MAX_VISIBLE_UNITS = 40;

interface UnitChipsProps {
  drafts: UnitDraft[];
  onChange(drafts: UnitDraft[]): void;
}

export function UnitChips({ drafts, onChange }: UnitChipsProps) {
  const { t } = useTranslation('sites');
  const [query, setQuery] = useState('');
  const [editedName, setEditedName] = useState<string | null>(null);
  const names = drafts.map(draft => draft.name);
  const isSearchable = names.length > MAX_VISIBLE_UNITS || query !== '';
  const matchingNames = names.filter(name =>
    name.toLowerCase().includes(query.trim().toLowerCase()),
  );
  const hiddenCount = matchingNames.length - MAX_VISIBLE_UNITS;

  return (
    <>
      {isSearchable && (
        <SearchField
          label={t('units.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View style={styles.chips}>
        {matchingNames.slice(0, MAX_VISIBLE_UNITS).map(name => (
          <Chip key={name} label={name} onPress={() => setEditedName(name)} />
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        {hiddenCount > 0
          ? t('units.hidden', { count: hiddenCount })
          : t('units.editHint')}
      </Text>
      {editedName !== null && (
        <UnitSheet
          unit={editedName}
          otherUnits={names.filter(name => name !== editedName)}
          onRename={name =>
            onChange(
              drafts.map(draft =>
                draft.name === editedName ? { ...draft, name } : draft,
              ),
            )
          }
          onRemove={() =>
            onChange(drafts.filter(draft => draft.name !== editedName))
          }
          onClose={() => setEditedName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
