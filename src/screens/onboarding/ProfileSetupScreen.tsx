import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { HelpNowButton } from '../../components/HelpNowButton';
import { Row } from '../../components/Row';
import { saveSettings } from '../../context/settingsSlice';
import { useStoreDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { ProfileForm } from '../profile/ProfileForm';
import { useProfileForm } from '../profile/useProfileForm';

export function ProfileSetupScreen({
  navigation,
}: ScreenProps<'ProfileSetup'>): ReactElement {
  const dispatch = useStoreDispatch();
  const profileForm = useProfileForm(startFirstScan);
  const skip = useTask(() => {
    profileForm.guard.release();
    return startFirstScan();
  }, "We couldn't get you started. Please try again.");

  async function startFirstScan(): Promise<void> {
    await dispatch(saveSettings({ onboarded: true }));
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Scan' }],
    });
  }

  return (
    <ProfileForm {...profileForm} saveLabel="Save and continue">
      <Row wrap gap="xs">
        <Button grow label="Do this later" look="plain" onPress={skip.run} />
        <HelpNowButton />
      </Row>
    </ProfileForm>
  );
}
