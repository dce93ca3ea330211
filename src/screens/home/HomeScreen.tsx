import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import { selectLatestScan } from '../../context/scansSlice';
import { useStoreSelector } from '../../hooks/useStore';
import { MakeItLastCard } from '../makeItLast/MakeItLastCard';
import { ApplicationsCard } from './ApplicationsCard';
import { BudgetWarning } from './BudgetWarning';
import { DaysLeft } from './DaysLeft';
import { FirstScanPrompt } from './FirstScanPrompt';
import { LatestScanCard } from './LatestScanCard';
import { RecentScansCard } from './RecentScansCard';

export function HomeScreen(): ReactElement {
  const scan = useStoreSelector(selectLatestScan);
  return (
    <Page>
      <DaysLeft />
      <BudgetWarning />
      {scan ? <LatestScanCard scan={scan} /> : <FirstScanPrompt />}
      <ApplicationsCard />
      <MakeItLastCard />
      {scan && <RecentScansCard />}
    </Page>
  );
}
