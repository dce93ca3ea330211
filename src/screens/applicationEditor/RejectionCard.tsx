import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmergencyButton } from '../../components/EmergencyButton';
import { useStack } from '../../navigation/useStack';

export function RejectionCard(): ReactElement {
  const navigation = useStack();
  return (
    <Card title="You still have options" icon="alt-route">
      <AppText tone="muted">
        Ask for the reason, and whether you can appeal. Ask soon, as there may
        be a time limit. Your students' union may be able to help.
      </AppText>
      <Button
        label="See other matches"
        look="outlined"
        onPress={() => navigation.popTo('Tabs', { screen: 'Bursaries' })}
      />
      <EmergencyButton />
    </Card>
  );
}
