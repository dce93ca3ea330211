import type { ReactElement } from 'react';
import { balanceTone } from '../../components/balanceTone';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { useServices } from '../../context/ServicesContext';
import { formatPence } from '../../domain/money';
import { monthlySubscriptions } from '../../domain/scan/budget';
import { subscriptionSavings } from '../../domain/scan/leaks';
import type { Scan } from '../../domain/scan/scan';
import { SavingNotice } from './SavingNotice';

interface Props {
  scan: Scan;
}

export function AuditTotals({ scan }: Props): ReactElement {
  const saving = subscriptionSavings(
    scan.subscriptions,
    useServices().catalogue.subscriptionPrices,
  );
  return (
    <Card title="Each month" icon="subscriptions">
      <FigureRow
        label="Subscriptions"
        figure={formatPence(monthlySubscriptions(scan))}
      />
      <FigureRow label="All outgoings" figure={formatPence(scan.totalOut)} />
      <Divider />
      <FigureRow
        total
        label={scan.shortfall < 0 ? 'Shortfall' : 'Surplus'}
        figure={formatPence(scan.shortfall)}
        tone={balanceTone(scan.shortfall)}
      />
      {saving > 0 && scan.subscriptions.length > 1 && (
        <SavingNotice
          lead="In all, you could save"
          monthly={saving}
          approximate={scan.leaks.some(leak => leak.approximate)}
        />
      )}
    </Card>
  );
}
