import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { formatMonth } from '../../i18n/formatters';
import type { ControlledProps } from '../form';
import { PickerField, Sheet, type PickerAppearanceProps } from '../ui';
import { MonthPicker, type MonthPickerProps } from './MonthPicker';

interface MonthFieldProps
  extends PickerAppearanceProps, Pick<MonthPickerProps, 'isSelectable'> {
  isClearable?: boolean;
  /** Called after the form has the new value. */
  onSelect?: MonthPickerProps['onSelect'];
}

export function ControlledMonthField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  isSelectable,
  onSelect,
  ...fieldProps
}: ControlledProps<MonthFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        valueLabel={field.value ? formatMonth(field.value) : undefined}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
      >
        <MonthPicker
          value={field.value}
          isSelectable={isSelectable}
          onSelect={month => {
            setIsOpen(false);
            field.onChange(month);
            onSelect?.(month);
          }}
        />
      </Sheet>
    </>
  );
}
