import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { balanceTone } from '../../components/balanceTone';
import type { Overview } from '../../domain/applications/overview';
import { formatMoney } from '../../domain/money';

interface Props {
  overview: Overview;
}

export function TotalsCard({
  overview: { undecided, awarded },
}: Props): ReactElement {
  return (
    <Card>
      <FigureRow
        total
        label="Requested, undecided"
        figure={formatMoney(undecided)}
      />
      <FigureRow
        total
        label="Awarded so far"
        detail={awarded > 0 ? 'Not added to your monthly income' : undefined}
        figure={formatMoney(awarded)}
        tone={balanceTone(awarded)}
      />
    </Card>
  );
}
