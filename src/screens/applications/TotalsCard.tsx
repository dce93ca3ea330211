import type { ReactElement } from 'react';
import { balanceTone } from '../../components/balanceTone';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import type { Overview } from '../../domain/applications/overview';
import { formatPence } from '../../domain/money';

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
        figure={formatPence(undecided)}
      />
      <FigureRow
        total
        label="Awarded so far"
        detail={awarded > 0 ? 'Not added to your monthly income' : undefined}
        figure={formatPence(awarded)}
        tone={balanceTone(awarded)}
      />
    </Card>
  );
}
