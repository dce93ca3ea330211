import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { checkAmount } from '../../domain/scan/checks';
import type { BudgetDraft } from '../../domain/scan/draft';
import { LINE_NAMES, periodsOf, type Line } from '../../domain/scan/lines';
import { AmountField } from './AmountField';

interface Props {
  line: Line;
  next?: Line;
  hint?: string;
  autoFocus?: boolean;
}

export function LineField({
  line,
  next,
  hint,
  autoFocus,
}: Props): ReactElement {
  const monthsToLast = useWatch<BudgetDraft, 'monthsToLast'>({
    name: 'monthsToLast',
  });
  return (
    <AmountField
      name={`lines.${line}`}
      label={LINE_NAMES[line]}
      periods={periodsOf(line)}
      check={checkAmount}
      monthsToLast={monthsToLast}
      next={next && `lines.${next}.text`}
      placeholder="0"
      hint={hint}
      autoFocus={autoFocus}
    />
  );
}
