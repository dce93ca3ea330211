import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { usePalette } from '../../context/PaletteContext';
import { toCalendarDate } from '../../domain/calendar';
import type { DatePickerProps } from '../datePicker';
import { pickerDates } from './pickerDates';

/** iOS reports only changes, so Done picks whatever is showing, touched or not. */
export function IosDatePicker({
  title,
  value,
  earliest,
  latest,
  onPick,
  onDismiss,
}: DatePickerProps): ReactElement {
  const palette = usePalette();
  const [shown, setShown] = useState(value);
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <DateTimePicker
        {...pickerDates({ value: shown, earliest, latest })}
        mode="date"
        display="inline"
        accentColor={palette.accent}
        onValueChange={(_, date) => setShown(toCalendarDate(date))}
        style={styles.calendar}
      />
      <Button label="Done" onPress={() => onPick(shown)} />
      <Button label="Cancel" look="plain" onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center', maxWidth: '100%' },
});
