import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ShareBudgetButton } from '../../components/ShareBudgetButton';
import { formatFullDate } from '../../domain/calendar';
import { describeBalance, describeChange } from '../../domain/scan/summary';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStoreSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { FirstScanPrompt } from '../home/FirstScanPrompt';
import { MakeItLastCard } from '../makeItLast/MakeItLastCard';
import { BalanceSummary } from './BalanceSummary';
import { Caveats } from './Caveats';
import { DaysUntilEmptyCard } from './DaysUntilEmptyCard';
import { GapCard } from './GapCard';
import { OutgoingsCard } from './OutgoingsCard';
import { WorkingsCard } from './WorkingsCard';

export function ScanResultScreen({
  navigation,
  route,
}: ScreenProps<'ScanResult'>): ReactElement {
  const scans = useStoreSelector(state => state.scans);
  const scan =
    scans.find(each => each.id === route.params?.scanId) ?? scans.at(0);
  useAnnouncement(
    scan && `Your result: ${describeBalance(scan.shortfall)} each month.`,
  );

  if (!scan) {
    return (
      <Page>
        <FirstScanPrompt />
      </Page>
    );
  }

  const isLatest = scan === scans[0];
  const previous = scans.at(scans.indexOf(scan) + 1);
  return (
    // Keyed, so that a new scan starts at the top of the page.
    <Page key={scan.id}>
      {!isLatest && (
        <Notice
          icon="history"
          text={`This is an earlier scan, from ${formatFullDate(scan.scannedOn)}.`}
        />
      )}
      <Card>
        <BalanceSummary scan={scan} />
        <Caveats scan={scan} isLatest={isLatest} />
      </Card>
      <DaysUntilEmptyCard scan={scan} />
      <OutgoingsCard scan={scan} />
      <GapCard scan={scan} isLatest={isLatest} />
      <WorkingsCard scan={scan} />
      {previous && (
        <Card title="Since your last scan" icon="compare-arrows">
          <AppText>{describeChange(scan, previous)}</AppText>
        </Card>
      )}
      {isLatest && <MakeItLastCard />}
      <Column gap="s">
        <ShareBudgetButton scan={scan} />
        {isLatest && (
          <Button
            label="Rescan"
            look="outlined"
            icon="refresh"
            onPress={() => navigation.navigate('Scan')}
          />
        )}
      </Column>
    </Page>
  );
}
