import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { LinkButton } from '../../components/LinkButton';
import { SwitchRow } from '../../components/SwitchRow';
import { changeSubscription } from '../../context/scansSlice';
import { useServices } from '../../context/ServicesContext';
import { formatEstimate, formatPence } from '../../domain/money';
import { formatAmount } from '../../domain/scan/amount';
import {
  markSwitched,
  monthlyCost,
  studentSaving,
  undoSwitch,
  type Subscription,
} from '../../domain/scan/subscription';
import {
  priceById,
  type SubscriptionPrice,
} from '../../domain/scan/subscriptionPrices';
import { useInstantSave } from '../../hooks/useInstantSave';
import { SavingNotice } from './SavingNotice';

interface Props {
  subscription: Subscription;
  position: number;
}

export function AuditRow({ subscription, position }: Props): ReactElement {
  const save = useInstantSave();
  const prices = useServices().catalogue.subscriptionPrices;

  function change(edit: (current: Subscription) => Subscription): void {
    save(changeSubscription(position, edit));
  }

  const { name, price, studentPlan, unused, priceBeforeSwitch } = subscription;
  const service = priceById(prices, subscription.catalogId);
  const cost = monthlyCost(subscription);
  const saving = unused ? 0 : studentSaving(subscription, prices);

  return (
    <Card title={name}>
      <FigureRow
        label="Monthly cost"
        detail={price.period === 'month' ? undefined : formatAmount(price)}
        figure={formatPence(cost)}
      />
      {studentPlan ? (
        <AppText tone="surplus">You are on the student plan.</AppText>
      ) : (
        <FigureRow label="Student price" figure={studentPrice(service)} />
      )}
      {saving > 0 && (
        <>
          <SavingNotice
            lead="Switching saves"
            monthly={saving}
            approximate={service?.studentIsDoubtful}
          />
          <Button
            label="Mark switched"
            about={name}
            onPress={() => change(current => markSwitched(current, prices))}
          />
        </>
      )}
      {!studentPlan && !unused && service?.studentPlanUrl && (
        <LinkButton
          label="See the student plan"
          about={name}
          url={service.studentPlanUrl}
        />
      )}
      {priceBeforeSwitch && (
        <Button
          label="Undo switch"
          about={name}
          look="outlined"
          icon="undo"
          onPress={() => change(undoSwitch)}
        />
      )}
      <SwitchRow
        label="I don't use this"
        value={unused}
        onChange={value => change(current => ({ ...current, unused: value }))}
      />
      {unused && cost > 0 && (
        <SavingNotice lead="Cancelling saves" monthly={cost} />
      )}
    </Card>
  );
}

function studentPrice(service: SubscriptionPrice | undefined): string {
  if (!service || service.studentMonthly === null) {
    return 'None known';
  }
  return service.studentMonthly === 0
    ? 'Free'
    : formatEstimate(service.studentMonthly, service.studentIsDoubtful);
}
