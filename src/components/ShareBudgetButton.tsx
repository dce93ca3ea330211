import type { ReactElement } from 'react';
import { useServices } from '../context/ServicesContext';
import type { Scan } from '../domain/scan/scan';
import { budgetStatement } from '../domain/scan/statement';
import { useTask } from '../hooks/useTask';
import { Button } from './Button';

interface Props {
  scan: Scan;
}

export function ShareBudgetButton({ scan }: Props): ReactElement {
  const { sharing } = useServices();
  const share = useTask(
    () => sharing.shareText(budgetStatement(scan)),
    "We couldn't share your budget. Please try again.",
  );
  return (
    <Button
      label="Share my budget"
      look="outlined"
      icon="share"
      onPress={share.run}
    />
  );
}
