import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { BalanceChart } from '../../components/charts/BalanceChart';
import { LinkRow } from '../../components/LinkRow';
import { Tappable } from '../../components/Tappable';
import { RECENT_SCANS } from '../../context/startupSlice';
import { useStoreSelector } from '../../hooks/useStore';
import { useStack } from '../../navigation/useStack';

export function RecentScansCard(): ReactElement {
  const navigation = useStack();
  const scans = useStoreSelector(state => state.scans);
  const openHistory = (): void => navigation.navigate('ScanHistory');
  return (
    <Card title="Recent scans" icon="bar-chart">
      <Tappable
        accessibilityHint="Opens your scan history"
        onPress={openHistory}
      >
        <BalanceChart scans={scans.slice(0, RECENT_SCANS).reverse()} />
      </Tappable>
      <LinkRow label="Scan history" onPress={openHistory} />
    </Card>
  );
}
