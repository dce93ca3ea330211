import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Spotlight } from '../../components/Spotlight';
import { useStack } from '../../navigation/useStack';

export function FirstScanPrompt(): ReactElement {
  const navigation = useStack();
  return (
    <Spotlight
      icon="savings"
      title="No scan yet"
      text="Four quick steps show whether your money covers the month."
    >
      <Button
        label="Run your first scan"
        onPress={() => navigation.navigate('Scan')}
      />
    </Spotlight>
  );
}
