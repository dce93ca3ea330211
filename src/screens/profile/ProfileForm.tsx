import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LeaveDialog } from '../../components/form/LeaveDialog';
import { Page } from '../../components/Page';
import { CircumstancesCard } from './CircumstancesCard';
import { CourseCard } from './CourseCard';
import type { ProfileFormState } from './useProfileForm';

interface Props extends ProfileFormState {
  saveLabel: string;
  /** Other ways on, shown under the save button. */
  children?: ReactNode;
}

export function ProfileForm({
  form,
  guard,
  save,
  saveLabel,
  children,
}: Props): ReactElement {
  return (
    <FormProvider {...form}>
      <Page
        footer={
          <>
            <Button label={saveLabel} busy={save.busy} onPress={save.run} />
            {children}
          </>
        }
      >
        <AppText tone="muted">
          We use this to find funds that fit you. It stays on your phone.
        </AppText>
        <CourseCard />
        <CircumstancesCard />
      </Page>
      <LeaveDialog guard={guard} />
    </FormProvider>
  );
}
