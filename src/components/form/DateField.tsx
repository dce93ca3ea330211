import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { selectToday } from '../../context/clockSlice';
import { useServices } from '../../context/ServicesContext';
import { formatFullDate, type CalendarDate } from '../../domain/calendar';
import type { Verdict } from '../../domain/validation';
import { useStoreSelector } from '../../hooks/useStore';
import { Labelled } from '../Labelled';
import { Tile } from '../Tile';

interface Props {
  name: string;
  label: string;
  hint?: string;
  earliest?: CalendarDate;
  latest?: CalendarDate;
  check?: (date: CalendarDate | null) => Verdict;
}

export function DateField({
  name,
  label,
  hint,
  earliest,
  latest,
  check,
}: Props): ReactElement {
  const { DatePicker } = useServices();
  const today = useStoreSelector(selectToday);
  const { field, fieldState } = useController({
    name,
    rules: { validate: check },
  });
  const [picking, setPicking] = useState(false);
  const date: CalendarDate | null = field.value;

  function pick(picked: CalendarDate): void {
    setPicking(false);
    field.onChange(picked);
  }

  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Tile
        label={label}
        icon="event"
        value={date && formatFullDate(date)}
        placeholder="Choose a date"
        invalid={fieldState.invalid}
        onPress={() => setPicking(true)}
        onClear={() => field.onChange(null)}
      />
      {picking && (
        <DatePicker
          title={label}
          value={notBefore(earliest, date ?? today)}
          earliest={earliest}
          latest={latest}
          onPick={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}

function notBefore(
  earliest: CalendarDate | undefined,
  date: CalendarDate,
): CalendarDate {
  return earliest !== undefined && date < earliest ? earliest : date;
}
