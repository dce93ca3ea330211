import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { selectToday } from '../../context/clockSlice';
import type { Scan } from '../../domain/scan/scan';
import { describeRunningOut } from '../../domain/scan/summary';
import { useStoreSelector } from '../../hooks/useStore';

interface Props {
  scan: Scan;
}

export function DaysUntilEmptyCard({ scan }: Props): ReactElement | null {
  const runningOut = describeRunningOut(scan, useStoreSelector(selectToday));
  return (
    runningOut && (
      <Card title={runningOut.headline} icon="hourglass-bottom">
        <AppText tone="muted">{runningOut.detail}</AppText>
      </Card>
    )
  );
}
