import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { numberChoices } from '../../components/choice';
import { ChoiceField } from '../../components/form/ChoiceField';
import { isSpreadOverMonths, MONTHS_TO_LAST } from '../../domain/scan/amount';
import type { BudgetDraft } from '../../domain/scan/draft';
import { LINES, type Line } from '../../domain/scan/lines';

interface Props {
  under: Line;
}

/** Asked once: it shows only under the first termly or yearly line. */
export function MonthsToLastField({ under }: Props): ReactElement | null {
  const lines = useWatch<BudgetDraft, 'lines'>({ name: 'lines' });
  if (LINES.find(line => isSpreadOverMonths(lines[line].period)) !== under) {
    return null;
  }
  return (
    <Card>
      <ChoiceField
        name="monthsToLast"
        label="How many months does it have to last?"
        look="segments"
        choices={numberChoices(MONTHS_TO_LAST)}
        hint="Choose 12 if it covers the summer too. This applies to all your termly and yearly income and rent."
      />
    </Card>
  );
}
