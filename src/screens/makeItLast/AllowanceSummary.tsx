import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { EmergencyButton } from '../../components/EmergencyButton';
import { formatDay } from '../../domain/calendar';
import { formatPence } from '../../domain/money';
import { allowanceOf, type SpendingPlan } from '../../domain/spendingPlan';
import { countOf } from '../../domain/words';

interface Props {
  plan: SpendingPlan;
}

export function AllowanceSummary({ plan }: Props): ReactElement {
  const allowance = allowanceOf(plan);
  const payday = formatDay(plan.nextPaymentOn);
  return (
    <>
      {allowance.kind === 'daily' ? (
        <Column accessible>
          <AppText variant="title">
            {formatPence(allowance.perDay)} a day
          </AppText>
          <AppText>
            for the {countOf(allowance.days, 'day')} to your payment on {payday}
          </AppText>
        </Column>
      ) : (
        <Column accessible>
          <AppText variant="title" tone="shortfall">
            {formatPence(allowance.missing)} missing
          </AppText>
          <AppText>to cover the bills due before {payday}</AppText>
        </Column>
      )}
      <AppText variant="small" tone="muted">
        From what you entered on {formatDay(plan.enteredOn)}. It does not know
        what you have spent since.
      </AppText>
      {(allowance.kind === 'missing' || allowance.perDay === 0) && (
        <EmergencyButton />
      )}
    </>
  );
}
