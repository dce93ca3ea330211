import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { GuardedForm } from '../../components/form/GuardedForm';
import { MoneyField } from '../../components/form/MoneyField';
import { showToast } from '../../components/showToast';
import { saveSettings } from '../../context/settingsSlice';
import { penceIn, toFieldText } from '../../domain/money';
import { checkAlertThreshold } from '../../domain/settings';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';

export function ThresholdForm(): ReactElement {
  const dispatch = useStoreDispatch();
  const saved = useStoreSelector(state => state.settings.alertThreshold);
  const form = useForm({ defaultValues: { threshold: toFieldText(saved) } });
  const unsaved = form.formState.isDirty;
  const guard = useLeaveGuard({ unsaved });
  const save = useTask(
    form.handleSubmit(async ({ threshold }) => {
      const alertThreshold = penceIn(threshold) ?? 0;
      await dispatch(saveSettings({ alertThreshold }));
      form.reset({ threshold: toFieldText(alertThreshold) });
      showToast('Threshold saved.', 'success');
    }),
    "We couldn't save that amount. Please try again.",
  );

  return (
    <GuardedForm form={form} guard={guard}>
      <MoneyField
        name="threshold"
        label="Low-balance threshold"
        hint="We warn you only if your scan leaves less than this."
        check={checkAlertThreshold}
        onSubmitEditing={() => save.run()}
        beside={
          unsaved ? (
            <Button
              label="Save"
              about="Low-balance threshold"
              onPress={save.run}
            />
          ) : undefined
        }
      />
    </GuardedForm>
  );
}
