import { useState } from 'react';
import type { DatePickerProps } from '../../../src/device/datePicker';
import { SystemSheet } from './SystemSheet';

export function DatePicker({
  value,
  minimumDate,
  maximumDate = '9999-12-31',
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <SystemSheet
      title="Date picker"
      onDone={() => onSelect(selectedDate)}
      onCancel={onDismiss}
    >
      <input
        type="date"
        aria-label="Date"
        required
        value={selectedDate}
        min={minimumDate}
        max={maximumDate}
        onChange={event => setSelectedDate(event.target.value)}
      />
    </SystemSheet>
  );
}
