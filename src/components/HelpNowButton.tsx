import type { ReactElement } from 'react';
import { useStack } from '../navigation/useStack';
import { Button } from './Button';

/** Opens Emergency from the screens that have no tab bar behind them. */
export function HelpNowButton(): ReactElement {
  const navigation = useStack();
  return (
    <Button
      label="Need help now?"
      look="plain"
      icon="support"
      onPress={() => navigation.navigate('Help')}
    />
  );
}
