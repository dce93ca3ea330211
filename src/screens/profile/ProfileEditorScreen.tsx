import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ProfileForm } from './ProfileForm';
import { useProfileForm } from './useProfileForm';

export function ProfileEditorScreen({
  navigation,
}: ScreenProps<'ProfileEditor'>): ReactElement {
  return (
    <ProfileForm
      {...useProfileForm(navigation.goBack)}
      saveLabel="Save profile"
    />
  );
}
