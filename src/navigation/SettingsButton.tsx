import type { ReactElement } from 'react';
import { IconButton } from '../components/IconButton';
import { useStack } from './useStack';

export function SettingsButton(): ReactElement {
  const navigation = useStack();
  return (
    <IconButton
      icon="settings"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
