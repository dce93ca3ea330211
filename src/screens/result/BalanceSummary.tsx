import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { balanceTone } from '../../components/balanceTone';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { formatMoney } from '../../domain/money';
import type { Scan } from '../../domain/scan/scan';
import {
  describeWeek,
  standingOf,
  type Standing,
} from '../../domain/scan/summary';

interface Props {
  scan: Scan;
}

const HEADLINES: Record<Standing, string> = {
  shortfall: 'Monthly shortfall',
  surplus: 'Monthly surplus',
  even: 'You break even',
};

export function BalanceSummary({ scan }: Props): ReactElement {
  return (
    <>
      <Column accessible>
        <AppText variant="label" tone="muted" centred>
          {HEADLINES[standingOf(scan.shortfall)]}
        </AppText>
        <AppText
          variant="result"
          tone={balanceTone(scan.shortfall)}
          centred
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(scan.shortfall)}
        </AppText>
        <AppText tone="muted" centred>
          {describeWeek(scan)}
        </AppText>
      </Column>
      <Divider />
      <FigureRow label="Income" figure={formatMoney(scan.totalIncome)} />
      <FigureRow label="Outgoings" figure={formatMoney(scan.totalOut)} />
    </>
  );
}
