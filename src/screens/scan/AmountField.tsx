import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { choicesOf } from '../../components/choice';
import { MoneyField } from '../../components/form/MoneyField';
import { Segments } from '../../components/Segments';
import { formatPence } from '../../domain/money';
import { toMonthly, type Period } from '../../domain/scan/amount';
import {
  toAmount,
  type AmountDraft,
  type BudgetDraft,
} from '../../domain/scan/draft';
import type { Line } from '../../domain/scan/lines';
import type { Verdict } from '../../domain/validation';

interface Props {
  name: `lines.${Line}` | `subscriptions.${number}.price`;
  label: string;
  periods: readonly Period[];
  check: (amount: AmountDraft, monthsToLast?: number) => Verdict;
  monthsToLast?: number;
  hint?: string;
  placeholder?: string;
  next?: string;
  autoFocus?: boolean;
}

const PERIOD_NAMES: Record<Period, string> = {
  week: 'Week',
  month: 'Month',
  term: 'Term',
  year: 'Year',
};

/** An amount and its period, with the monthly figure underneath. */
export function AmountField({
  name,
  label,
  periods,
  check,
  monthsToLast,
  hint,
  ...input
}: Props): ReactElement {
  const { control, getFieldState, getValues, trigger } =
    useFormContext<BudgetDraft>();
  const amount = useWatch({ control, name });
  const period = useController({ control, name: `${name}.period` }).field;
  const monthly = toMonthly(toAmount(amount), monthsToLast);
  const showsMonthly =
    amount.period !== 'month' &&
    monthly > 0 &&
    check(amount, monthsToLast) === true;

  function changePeriod(value: Period): void {
    period.onChange(value);
    if (getFieldState(`${name}.text`).invalid) {
      trigger(`${name}.text`);
    }
  }

  return (
    <MoneyField
      {...input}
      name={`${name}.text`}
      label={label}
      check={() => check(getValues(name), monthsToLast)}
      hint={showsMonthly ? `${formatPence(monthly)} a month` : hint}
      beside={
        <Segments
          label={`${label} period`}
          choices={choicesOf(periods, PERIOD_NAMES)}
          value={period.value}
          onChange={changePeriod}
          quiet={amount.text === ''}
        />
      }
    />
  );
}
