import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoList } from '../../../hooks/photos/usePhotoList';
import { useSite } from '../../../hooks/sites/useSite';
import { useUnitOptions } from '../../../hooks/sites/useUnitOptions';
import type { PhotoFilter } from '../../../services/photos/photoFilter';
import { spacing } from '../../../theme';
import { ChipGroup, IconButton, OptionSheet, type Option } from '../../ui';

const MAX_UNIT_CHIPS = 12;

/** A unit's name is never empty. */
const ALL_UNITS = '';

interface UnitFilterProps {
  value: PhotoFilter['unit'];
  onChange(unit: PhotoFilter['unit']): void;
}

/** Chips for the most recently photographed units. The rest are in a searchable sheet. */
export function UnitFilter({ value, onChange }: UnitFilterProps) {
  const { t } = useTranslation(['photos', 'site']);
  const site = useSite();
  const { items: latestPhotos } = usePhotoList({}, { isEnabled: false });
  const sheetOptions = useUnitOptions(value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const units = useMemo(
    () => [
      ...new Set([
        ...latestPhotos.flatMap(photo => photo.unit ?? []),
        ...site.units,
      ]),
    ],
    [latestPhotos, site.units],
  );
  if (units.length === 0) {
    return null;
  }

  const chipUnits = new Set([
    ...units.slice(0, MAX_UNIT_CHIPS),
    ...(value ? [value] : []),
  ]);
  const chipOptions: Option<string | null>[] = [
    { value: ALL_UNITS, label: t('site:units.all') },
    ...[...chipUnits].map(unit => ({ value: unit, label: unit })),
    { value: null, label: t('site:units.none') },
  ];

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipGroup
          label={t('site:units.label')}
          options={chipOptions}
          value={value === undefined ? ALL_UNITS : value}
          onChange={unit => onChange(unit === ALL_UNITS ? undefined : unit)}
        />
      </View>
      {units.length > MAX_UNIT_CHIPS && (
        <IconButton
          icon={Search}
          label={t('log.findUnit')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.searchButton}
        />
      )}
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('log.findUnit')}
        options={sheetOptions}
        value={value}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { flex: 1 },
  searchButton: { marginRight: spacing.sm },
});
