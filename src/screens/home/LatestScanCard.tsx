import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { formatFullDate } from '../../domain/calendar';
import type { Scan } from '../../domain/scan/scan';
import { useStack } from '../../navigation/useStack';
import { BalanceSummary } from '../result/BalanceSummary';

interface Props {
  scan: Scan;
}

export function LatestScanCard({ scan }: Props): ReactElement {
  const navigation = useStack();
  return (
    <Card>
      <BalanceSummary scan={scan} />
      <Row wrap>
        <Button
          grow
          label="See full result"
          onPress={() => navigation.navigate('ScanResult')}
        />
        <Button
          grow
          label="Rescan"
          look="outlined"
          onPress={() => navigation.navigate('Scan')}
        />
      </Row>
      <AppText variant="small" tone="muted" centred>
        From your scan on {formatFullDate(scan.scannedOn)}
      </AppText>
    </Card>
  );
}
