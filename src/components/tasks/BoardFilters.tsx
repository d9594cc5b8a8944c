import type { TaskFilter } from '@siteroll/core/tasks/taskFilter';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/app/useAccount';
import { useUnitOptions } from '../../hooks/sites/useUnitOptions';
import { useAssigneeOptions } from '../../hooks/tasks/useTaskOptions';
import { spacing } from '../../theme';
import { OptionSheet, TextButton, type Option } from '../ui';

export type BoardFilter = Pick<TaskFilter, 'assigneeId' | 'unit'>;

/** The option value of an absent filter. No unit or user id is empty. */
const ANY_VALUE = '';

interface FilterButtonProps {
  label: string;
  options: Option<string | null>[];
  value: string | null | undefined;
  onChange(value: string | null | undefined): void;
}

function FilterButton({
  label,
  options,
  value = ANY_VALUE,
  onChange,
}: FilterButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel =
    options.find(option => option.value === value)?.label ?? label;
  return (
    <>
      <TextButton
        isCompact
        label={valueLabel}
        aria-label={t('fields.labelWithValue', { label, value: valueLabel })}
        tone={value === ANY_VALUE ? 'neutral' : 'brand'}
        trailingIcon={ChevronDown}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onSelect={selectedValue =>
          onChange(selectedValue === ANY_VALUE ? undefined : selectedValue)
        }
      />
    </>
  );
}

interface BoardFiltersProps {
  filter: BoardFilter;
  onChange(filter: BoardFilter): void;
}

export function BoardFilters({ filter, onChange }: BoardFiltersProps) {
  const { t } = useTranslation(['tasks', 'site']);
  const { userId } = useAccount();
  const unitOptions = useUnitOptions(filter.unit);
  const assigneeOptions = useAssigneeOptions();
  const ownOption = assigneeOptions.find(option => option.value === userId);

  return (
    <View style={styles.row}>
      <FilterButton
        label={t('fields.assigneeId')}
        options={[
          {
            value: ANY_VALUE,
            label: t('board.anyone'),
            icon: UsersRound,
            tone: 'neutral',
          },
          { ...ownOption, value: userId, label: t('board.mine') },
          ...assigneeOptions.filter(option => option !== ownOption),
        ]}
        value={filter.assigneeId}
        onChange={assigneeId => onChange({ ...filter, assigneeId })}
      />
      {unitOptions.length > 1 && (
        <FilterButton
          label={t('fields.unit')}
          options={[
            { value: ANY_VALUE, label: t('site:units.all') },
            ...unitOptions,
          ]}
          value={filter.unit}
          onChange={unit => onChange({ ...filter, unit })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  button: { flexShrink: 1 },
});
