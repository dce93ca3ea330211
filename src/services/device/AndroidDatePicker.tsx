import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../components/showToast';
import { toCalendarDate } from '../../domain/calendar';
import type { DatePickerProps } from '../datePicker';
import { pickerDates } from './pickerDates';

/** Android's picker is a system dialog, so there is nothing to draw. */
export function AndroidDatePicker({
  onPick,
  onDismiss,
  ...dates
}: DatePickerProps): null {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerDates(dates),
      mode: 'date',
      onValueChange: (_, date) => onPick(toCalendarDate(date)),
      onDismiss,
      onError() {
        showToast("We couldn't open the calendar. Please try again.", 'error');
        onDismiss();
      },
    }),
  );
  useEffect(() => {
    open();
  }, []);
  return null;
}
