import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { selectLatestScan } from '../../context/scansSlice';
import { budgetWarning } from '../../domain/notifications/budgetAlert';
import { useStoreSelector } from '../../hooks/useStore';

export function BudgetWarning(): ReactElement | null {
  const warning = useStoreSelector(state =>
    budgetWarning(
      selectLatestScan(state),
      state.settings,
      new Date(state.clock.now),
    ),
  );
  return warning === null ? null : (
    <Notice tone="caution" icon="notifications-active" text={warning} />
  );
}
