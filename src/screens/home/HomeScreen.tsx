import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { selectLatestScan } from '../../context/scansSlice';
import { useStoreSelector } from '../../hooks/useStore';
import { MakeItLastCard } from '../makeItLast/MakeItLastCard';
import { ApplicationsCard } from './ApplicationsCard';
import { DaysLeft } from './DaysLeft';
import { FirstScanPrompt } from './FirstScanPrompt';
import { LatestScanCard } from './LatestScanCard';
import { RecentScansCard } from './RecentScansCard';

export function HomeScreen(): ReactElement {
  const scan = useStoreSelector(selectLatestScan);
  return (
    <Page>
      <DaysLeft />
      {scan ? <LatestScanCard scan={scan} /> : <FirstScanPrompt />}
      <ApplicationsCard />
      <MakeItLastCard />
      {scan && <RecentScansCard />}
    </Page>
  );
}
