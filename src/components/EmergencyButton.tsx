import type { ReactElement } from 'react';
import { useStack } from '../navigation/useStack';
import { Button } from './Button';

export function EmergencyButton(): ReactElement {
  const navigation = useStack();
  return (
    <Button
      label="Get emergency help"
      look="outlined"
      icon="support"
      onPress={() => navigation.popTo('Tabs', { screen: 'Emergency' })}
    />
  );
}
