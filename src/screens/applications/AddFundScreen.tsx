import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormPage } from '../../components/form/FormPage';
import { GuardedForm } from '../../components/form/GuardedForm';
import { trackFund } from '../../context/applicationsSlice';
import {
  fromOwnFund,
  type OwnFundDraft,
} from '../../domain/applications/tracking';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStoreDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { OwnFundFields } from './OwnFundFields';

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
    <GuardedForm form={form} guard={guard}>
      <FormPage
        footer={
          <Button
            label="Track application"
            busy={save.busy}
            onPress={save.run}
          />
        }
      >
        <OwnFundFields autoFocus />
      </FormPage>
    </GuardedForm>
  );
}
