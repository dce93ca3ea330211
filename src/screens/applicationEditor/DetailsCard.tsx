import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { MoneyField } from '../../components/form/MoneyField';
import { TextField } from '../../components/form/TextField';
import { selectToday } from '../../context/clockSlice';
import {
  checkAppliedOn,
  checkLine,
  checkNotes,
  checkRequested,
} from '../../domain/applications/checks';
import { useStoreSelector } from '../../hooks/useStore';

export function DetailsCard(): ReactElement {
  const today = useStoreSelector(selectToday);
  return (
    <Card title="Details" icon="edit-note">
      <DateField name="deadline" label="Your deadline" />
      <DateField
        name="appliedOn"
        label="Date applied"
        latest={today}
        check={date => checkAppliedOn(date, today)}
      />
      <MoneyField
        name="requested"
        label="Amount requested"
        check={checkRequested}
        next="reference"
      />
      <TextField
        name="reference"
        label="Reference number"
        check={checkLine}
        next="notes"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        name="notes"
        label="Notes"
        hint="Up to 1,000 characters."
        check={checkNotes}
        multiline
      />
    </Card>
  );
}
