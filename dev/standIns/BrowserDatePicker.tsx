import { useState, type ReactElement } from 'react';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import type { DatePickerProps } from '../../src/services/datePicker';

const INPUT_STYLE = { padding: 12, font: '16px Figtree-Regular' };

export function BrowserDatePicker({
  title,
  value,
  earliest,
  latest,
  onPick,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <input
        type="date"
        aria-label="Date"
        value={date}
        min={earliest}
        max={latest}
        onChange={event => setDate(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label="Done"
        onPress={() => (date === '' ? onDismiss() : onPick(date))}
      />
      <Button label="Cancel" look="plain" onPress={onDismiss} />
    </Dialog>
  );
}
