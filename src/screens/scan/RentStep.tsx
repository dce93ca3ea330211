import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SwitchRow } from '../../components/SwitchRow';
import type { BudgetDraft } from '../../domain/scan/draft';
import { LineField } from './LineField';
import { MonthsToLastField } from './MonthsToLastField';

interface Props {
  autoFocus: boolean;
}

export function RentStep({ autoFocus }: Props): ReactElement {
  const { value: includesBills, onChange } = useController<
    BudgetDraft,
    'rentIncludesBills'
  >({ name: 'rentIncludesBills' }).field;
  return (
    <>
      <LineField
        line="rent"
        next={includesBills ? undefined : 'bills'}
        autoFocus={autoFocus}
      />
      <MonthsToLastField under="rent" />
      <SwitchRow
        label="Rent includes bills"
        hint="It usually does in halls."
        value={includesBills}
        onChange={onChange}
      />
      {!includesBills && (
        <LineField
          line="bills"
          hint="Your share of energy, water and broadband."
        />
      )}
    </>
  );
}
