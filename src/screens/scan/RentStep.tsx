import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { SwitchField } from '../../components/form/SwitchField';
import type { BudgetDraft } from '../../domain/scan/draft';
import { LineField } from './LineField';
import { MonthsToLastField } from './MonthsToLastField';

interface Props {
  autoFocus: boolean;
}

export function RentStep({ autoFocus }: Props): ReactElement {
  const includesBills = useWatch<BudgetDraft, 'rentIncludesBills'>({
    name: 'rentIncludesBills',
  });
  return (
    <>
      <LineField
        line="rent"
        next={includesBills ? undefined : 'bills'}
        autoFocus={autoFocus}
      />
      <MonthsToLastField under="rent" />
      <SwitchField
        name="rentIncludesBills"
        label="Rent includes bills"
        hint="It usually does in halls."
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
