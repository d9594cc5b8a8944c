import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { formatDay } from '../../i18n/formatters';
import { PickerField, type PickerAppearanceProps } from './PickerField';

export interface DateFieldProps extends PickerAppearanceProps {
  value: CalendarDate | null;
  /** Receives `null` only when `isClearable` is set. */
  onChange(value: CalendarDate | null): void;
  /** Today in the site's time zone. The picker of an empty field opens on it. */
  today: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  isClearable?: boolean;
}

export function DateField({
  value,
  onChange,
  today,
  minimumDate,
  maximumDate,
  isClearable,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(date: CalendarDate) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        placeholder={t('fields.chooseDate')}
        {...fieldProps}
        icon={Calendar}
        valueLabel={value ? formatDay(value, today) : undefined}
        onPress={handleOpen}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          value={value || today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
