import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { FormPage } from '../../components/form/FormPage';
import { GuardedForm } from '../../components/form/GuardedForm';
import { MoneyField } from '../../components/form/MoneyField';
import { Intro } from '../../components/Intro';
import { selectToday } from '../../context/clockSlice';
import {
  clearSpendingPlan,
  saveSpendingPlan,
  selectSpendingPlan,
} from '../../context/spendingPlanSlice';
import { addDays } from '../../domain/calendar';
import {
  checkAvailable,
  checkBillsDue,
  checkNextPayment,
  toPlanDraft,
  toSpendingPlan,
} from '../../domain/spendingPlan';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';

export function MakeItLastScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const today = useStoreSelector(selectToday);
  const plan = useStoreSelector(selectSpendingPlan);
  const form = useForm({ defaultValues: toPlanDraft(plan) });
  const guard = useLeaveGuard({ unsaved: form.formState.isDirty });

  const save = useTask(
    form.handleSubmit(draft =>
      dispatch(saveSpendingPlan(toSpendingPlan(draft, today))).then(
        guard.close,
      ),
    ),
    "We couldn't save that. Your figures are still here, so please try again.",
  );
  const clear = useTask(
    () => dispatch(clearSpendingPlan()).then(guard.close),
    "We couldn't clear that. Please try again.",
  );

  return (
    <GuardedForm form={form} guard={guard}>
      <FormPage
        footer={
          <Button label="Work it out" busy={save.busy} onPress={save.run} />
        }
      >
        <Intro
          title="Until your next payment"
          text="This gives you an amount for each day. It does not change your scan."
        />
        <MoneyField
          name="available"
          label="Money you can spend now"
          check={checkAvailable}
          next="billsDue"
          autoFocus={!plan}
        />
        <MoneyField
          name="billsDue"
          label="Bills due before your next payment"
          check={checkBillsDue}
          placeholder="0"
          hint="Include any rent."
        />
        <DateField
          name="nextPaymentOn"
          label="Next payment date"
          earliest={addDays(today, 1)}
          check={date => checkNextPayment(date, today)}
        />
        {plan && (
          <Button
            label="Clear these figures"
            look="plain"
            tone="shortfall"
            onPress={clear.run}
          />
        )}
      </FormPage>
    </GuardedForm>
  );
}
