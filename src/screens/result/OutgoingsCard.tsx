import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SplitChart } from '../../components/charts/SplitChart';
import type { Scan } from '../../domain/scan/scan';
import { outgoingSplit } from '../../domain/scan/workings';

interface Props {
  scan: Scan;
}

export function OutgoingsCard({ scan }: Props): ReactElement {
  const split = outgoingSplit(scan);
  return (
    <Card title="Where it goes" icon="bar-chart">
      {split.length > 0 ? (
        <SplitChart figures={split} />
      ) : (
        <AppText tone="muted">This scan has no outgoings.</AppText>
      )}
    </Card>
  );
}
