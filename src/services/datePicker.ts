import type { CalendarDate } from '../domain/calendar';

/** A date picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  earliest?: CalendarDate;
  latest?: CalendarDate;
  onPick: (date: CalendarDate) => void;
  onDismiss: () => void;
}
