import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { balanceTone } from '../../components/balanceTone';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { formatPence } from '../../domain/money';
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

// "−£9,999.99" is the longest figure that fits the smallest phone at full size.
const FULL_SIZE_LENGTH = 10;

export function BalanceSummary({ scan }: Props): ReactElement {
  const balance = formatPence(scan.shortfall);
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
          style={balance.length > FULL_SIZE_LENGTH && styles.longBalance}
        >
          {balance}
        </AppText>
        <AppText tone="muted" centred>
          {describeWeek(scan)}
        </AppText>
      </Column>
      <Divider />
      <FigureRow label="Income" figure={formatPence(scan.totalIncome)} />
      <FigureRow label="Outgoings" figure={formatPence(scan.totalOut)} />
    </>
  );
}

const styles = StyleSheet.create({
  longBalance: { fontSize: 36 },
});
