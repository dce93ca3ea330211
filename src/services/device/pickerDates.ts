import { atLocalHour } from '../../domain/calendar';
import type { DatePickerProps } from '../datePicker';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

// The pickers hand back the hour they were given, and no clock change moves noon to another day.
const NOON = 12;

export function pickerDates({
  value,
  earliest,
  latest,
}: Pick<DatePickerProps, 'value' | 'earliest' | 'latest'>): PickerDates {
  return {
    value: atLocalHour(value, NOON),
    minimumDate:
      earliest === undefined ? undefined : atLocalHour(earliest, NOON),
    maximumDate: latest === undefined ? undefined : atLocalHour(latest, NOON),
  };
}
