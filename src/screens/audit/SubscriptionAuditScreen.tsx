import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Spotlight } from '../../components/Spotlight';
import { selectLatestScan } from '../../context/scansSlice';
import { useStoreSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { AuditRow } from './AuditRow';
import { AuditTotals } from './AuditTotals';

export function SubscriptionAuditScreen({
  navigation,
}: ScreenProps<'SubscriptionAudit'>): ReactElement {
  const scan = useStoreSelector(selectLatestScan);
  if (!scan || scan.subscriptions.length === 0) {
    return (
      <Page>
        <Spotlight
          icon="subscriptions"
          title="No subscriptions"
          text="Add them to a scan, and we will look for student prices."
        >
          <Button label="Rescan" onPress={() => navigation.navigate('Scan')} />
        </Spotlight>
      </Page>
    );
  }
  return (
    <Page>
      <AuditTotals scan={scan} />
      {scan.subscriptions.map((subscription, position) => (
        <AuditRow
          key={position}
          subscription={subscription}
          position={position}
        />
      ))}
    </Page>
  );
}
