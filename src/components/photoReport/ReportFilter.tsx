import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/sites/useSite';
import { useUnitOptions } from '../../hooks/sites/useUnitOptions';
import type { PhotoFilter } from '../../services/photos/photoFilter';
import { spacing } from '../../theme';
import { DateField, SelectField } from '../ui';

/** A unit's name is never empty. */
const ALL_UNITS = '';

interface ReportFilterProps {
  filter: PhotoFilter;
  onChange(filter: PhotoFilter): void;
}

export function ReportFilter({ filter, onChange }: ReportFilterProps) {
  const { t } = useTranslation(['photoReport', 'site']);
  const today = useToday();
  const unitOptions = useUnitOptions(filter.unit);
  const { unit = ALL_UNITS, startDate, endDate } = filter;
  return (
    <>
      <SelectField
        label={t('site:units.label')}
        options={[
          { value: ALL_UNITS, label: t('site:units.all') },
          ...unitOptions,
        ]}
        value={unit}
        onChange={value =>
          onChange({ ...filter, unit: value === ALL_UNITS ? undefined : value })
        }
      />
      <View style={styles.dates}>
        <DateField
          isClearable
          label={t('startDate')}
          placeholder={t('noStartDate')}
          value={startDate ?? null}
          today={today}
          maximumDate={endDate}
          onChange={date =>
            onChange({ ...filter, startDate: date ?? undefined })
          }
          style={styles.date}
        />
        <DateField
          isClearable
          label={t('endDate')}
          placeholder={t('noEndDate')}
          value={endDate ?? null}
          today={today}
          minimumDate={startDate}
          onChange={date => onChange({ ...filter, endDate: date ?? undefined })}
          style={styles.date}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  date: { flexGrow: 1, flexBasis: 240 },
});
