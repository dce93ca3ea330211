import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { balanceTone } from '../../components/balanceTone';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { EmergencyButton } from '../../components/EmergencyButton';
import { FigureRow } from '../../components/FigureRow';
import { formatPence } from '../../domain/money';
import type { Scan } from '../../domain/scan/scan';
import { useStack } from '../../navigation/useStack';
import { LeakList } from './LeakList';

interface Props {
  scan: Scan;
  isLatest: boolean;
}

export function GapCard({ scan, isLatest }: Props): ReactElement {
  const navigation = useStack();
  const isShort = scan.shortfall < 0;
  const afterSavings = scan.shortfall + scan.totalSaving;
  const isStillShort = afterSavings < 0;
  return (
    <Card
      title={isShort ? 'What closes the gap' : 'Where you could save'}
      icon="savings"
    >
      <LeakList scan={scan} />
      {isShort && (
        <FigureRow
          total
          label={isStillShort ? 'Still short' : 'Left over after savings'}
          figure={formatPence(Math.abs(afterSavings))}
          tone={balanceTone(afterSavings)}
        />
      )}
      {isStillShort && (
        <AppText tone="muted">
          Bursaries and hardship funds exist for gaps like this one.
        </AppText>
      )}
      <Column gap="s">
        <Button
          label="See bursaries"
          onPress={() => navigation.popTo('Tabs', { screen: 'Bursaries' })}
        />
        {isLatest && scan.subscriptions.length > 0 && (
          <Button
            label="Fix subscriptions"
            look="outlined"
            onPress={() => navigation.navigate('SubscriptionAudit')}
          />
        )}
        {(isShort || scan.totalIncome === 0) && <EmergencyButton />}
      </Column>
    </Card>
  );
}
