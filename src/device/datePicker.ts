import type { CalendarDate } from '@siteroll/core/dates/calendarDate';

/**
 * Mount the picker to open it, and unmount it in `onSelect` or `onDismiss`. It takes no layout space.
 * To open it from a bottom sheet, mount it among the children of that sheet.
 */
export interface DatePickerProps {
  /** The initially selected day. */
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect(date: CalendarDate): void;
  onDismiss(): void;
}
