import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { balanceTone } from '../../components/balanceTone';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { Fold } from '../../components/Fold';
import { formatPence } from '../../domain/money';
import type { Scan } from '../../domain/scan/scan';
import {
  incomeWorkings,
  outgoingWorkings,
  type WorkedLine,
} from '../../domain/scan/workings';

interface Props {
  scan: Scan;
}

export function WorkingsCard({ scan }: Props): ReactElement {
  return (
    <Card>
      <Fold label="How we worked this out">
        {incomeWorkings(scan).map(workedRow)}
        <FigureRow
          total
          label="Total income"
          figure={formatPence(scan.totalIncome)}
        />
        <Divider />
        {outgoingWorkings(scan).map(workedRow)}
        <FigureRow
          total
          label="Total outgoings"
          figure={formatPence(scan.totalOut)}
        />
        <Divider />
        <FigureRow
          total
          label="Income less outgoings"
          figure={formatPence(scan.shortfall)}
          tone={balanceTone(scan.shortfall)}
        />
        <AppText variant="small" tone="muted">
          Figures on the right are for one month. A month is a little over four
          weeks, so we take 52 weeks and divide by 12.
        </AppText>
      </Fold>
    </Card>
  );
}

function workedRow(
  { name, working, monthly }: WorkedLine,
  index: number,
): ReactElement {
  return (
    <FigureRow
      key={index}
      label={name}
      detail={working}
      figure={formatPence(monthly)}
    />
  );
}
