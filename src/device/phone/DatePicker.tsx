import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components/ui';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../datePicker';

function clampValue({
  value,
  minimumDate,
  maximumDate,
}: DatePickerProps): CalendarDate {
  if (minimumDate && value < minimumDate) {
    return minimumDate;
  }
  return maximumDate && value > maximumDate ? maximumDate : value;
}

// The native pickers exchange instants in the time zone of the phone.
function getPickerDates(props: DatePickerProps) {
  const { minimumDate, maximumDate } = props;
  return {
    value: parseISO(`${clampValue(props)}T12:00`),
    minimumDate: minimumDate ? parseISO(`${minimumDate}T00:00`) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
  };
}

function getLocalCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

function AndroidDatePicker(props: DatePickerProps) {
  const handleSelect = useEffectEvent(props.onSelect);
  const handleDismiss = useEffectEvent(props.onDismiss);
  const [initialDates] = useState(() => getPickerDates(props));

  // The library's component resets the open dialog whenever a callback changes identity.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialDates,
      mode: 'date',
      onValueChange: (_event, instant) =>
        handleSelect(getLocalCalendarDate(instant)),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDates]);

  return null;
}

/** Needs a Done button, because iOS also reports a change when the user only moves to another month. */
function IosDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { value, minimumDate, maximumDate } = getPickerDates(props);
  const [instant, setInstant] = useState(value);

  return (
    <Sheet
      isOpen
      title={t('fields.chooseDate')}
      onClose={props.onDismiss}
      footer={
        <Button
          label={t('actions.done')}
          onPress={() => props.onSelect(getLocalCalendarDate(instant))}
        />
      }
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={instant}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.brand}
        themeVariant={scheme}
        style={styles.calendar}
        onValueChange={(_event, selectedInstant) => setInstant(selectedInstant)}
      />
    </Sheet>
  );
}

export const DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
