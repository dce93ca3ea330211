import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { looksLikeTermlyLoan, type BudgetDraft } from '../../domain/scan/draft';

export function TermlyLoanPrompt(): ReactElement | null {
  const { control, setValue, trigger } = useFormContext<BudgetDraft>();
  const loan = useWatch({ control, name: 'lines.loan' });

  function makeTermly(): void {
    setValue('lines.loan.period', 'term', { shouldDirty: true });
    trigger('lines.loan.text');
  }

  if (!looksLikeTermlyLoan(loan)) {
    return null;
  }
  return (
    <Notice
      announced
      tone="caution"
      icon="help-outline"
      text="That is a lot for one month. Is it the amount you get each term?"
    >
      <Button
        label="Yes, change to Term"
        look="outlined"
        onPress={makeTermly}
      />
    </Notice>
  );
}
