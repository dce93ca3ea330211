import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { choicesOf } from '../../components/choice';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormPage } from '../../components/form/FormPage';
import { LeaveDialog } from '../../components/form/LeaveDialog';
import { TextField } from '../../components/form/TextField';
import { trackFund } from '../../context/applicationsSlice';
import {
  checkFundName,
  checkProvider,
  checkWebLink,
} from '../../domain/applications/checks';
import {
  fromOwnFund,
  type OwnFundDraft,
} from '../../domain/applications/tracking';
import { FUND_TYPE_NAMES, FUND_TYPES } from '../../domain/funds/fund';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStoreDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';

const BLANK: OwnFundDraft = {
  name: '',
  provider: '',
  link: '',
  fundType: 'hardship',
};

export function AddFundScreen({
  navigation,
}: ScreenProps<'AddFund'>): ReactElement {
  const dispatch = useStoreDispatch();
  const form = useForm({ defaultValues: BLANK });
  const guard = useLeaveGuard({ unsaved: form.formState.isDirty });
  const save = useTask(
    form.handleSubmit(async draft => {
      const applicationId = await dispatch(trackFund(fromOwnFund(draft)));
      guard.release();
      navigation.replace('ApplicationEditor', { applicationId });
    }),
    "We couldn't save that fund. What you typed is still here, so please try again.",
  );

  return (
    <FormProvider {...form}>
      <FormPage
        footer={
          <Button
            label="Track application"
            busy={save.busy}
            onPress={save.run}
          />
        }
      >
        <TextField
          name="name"
          label="Fund name"
          check={checkFundName}
          next="provider"
          autoCapitalize="words"
          autoFocus
        />
        <TextField
          name="provider"
          label="Provider"
          hint="The university, charity or council that runs it."
          check={checkProvider}
          next="link"
          autoCapitalize="words"
        />
        <TextField
          name="link"
          label="Web link (optional)"
          check={checkWebLink}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ChoiceField
          name="fundType"
          label="Kind of fund"
          look="segments"
          choices={choicesOf(FUND_TYPES, FUND_TYPE_NAMES)}
        />
      </FormPage>
      <LeaveDialog guard={guard} />
    </FormProvider>
  );
}
