import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GuardedForm } from '../../components/form/GuardedForm';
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
  const scroll = useRef<ScrollView>(null);
  const { errors, submitCount } = form.formState;

  // The university is the only answer that can be missing, and it is at the top.
  useEffect(() => {
    if (errors.university) {
      scroll.current?.scrollTo({ y: 0, animated: false });
    }
  }, [errors.university, submitCount]);

  return (
    <GuardedForm form={form} guard={guard}>
      <Page
        scrollRef={scroll}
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
    </GuardedForm>
  );
}
