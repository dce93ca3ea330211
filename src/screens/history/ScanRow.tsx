import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { balanceTone } from '../../components/balanceTone';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { formatFullDate } from '../../domain/calendar';
import { formatPence } from '../../domain/money';
import type { Scan } from '../../domain/scan/scan';
import { describeBalance } from '../../domain/scan/summary';
import { useStack } from '../../navigation/useStack';

interface Props {
  scan: Scan;
  onDelete: () => void;
}

export function ScanRow({ scan, onDelete }: Props): ReactElement {
  const navigation = useStack();
  const date = formatFullDate(scan.scannedOn);
  return (
    <Card>
      <Row>
        <Column fill>
          <Tappable
            onPress={() =>
              navigation.navigate('ScanResult', { scanId: scan.id })
            }
          >
            <AppText variant="label">{date}</AppText>
            <AppText variant="heading" tone={balanceTone(scan.shortfall)}>
              {describeBalance(scan.shortfall)}
            </AppText>
            <AppText variant="small" tone="muted">
              {formatPence(scan.totalIncome)} in, {formatPence(scan.totalOut)}{' '}
              out
            </AppText>
          </Tappable>
        </Column>
        <IconButton
          icon="delete-outline"
          tone="muted"
          label={`Delete scan from ${date}`}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}
