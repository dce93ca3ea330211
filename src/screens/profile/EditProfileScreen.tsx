import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ProfileForm } from './ProfileForm';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactElement {
  return (
    <ProfileForm
      {...useProfileForm(navigation.goBack)}
      saveLabel="Save profile"
    />
  );
}
