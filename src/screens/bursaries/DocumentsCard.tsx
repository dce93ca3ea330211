import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Bullets } from '../../components/Bullets';
import { Card } from '../../components/Card';
import {
  startingEvidence,
  type TrackedFund,
} from '../../domain/applications/tracking';

interface Props {
  fund: TrackedFund;
}

export function DocumentsCard({ fund }: Props): ReactElement {
  const evidence = startingEvidence(fund);
  return (
    <Card title="Documents" icon="description">
      {evidence.some(item => item.suggested) && (
        <AppText tone="muted">
          We have no list for this fund. Hardship funds usually ask for:
        </AppText>
      )}
      {evidence.length > 0 ? (
        <Bullets items={evidence.map(item => item.label)} />
      ) : (
        <AppText tone="muted">
          We have no list for this fund, so ask the provider.
        </AppText>
      )}
    </Card>
  );
}
