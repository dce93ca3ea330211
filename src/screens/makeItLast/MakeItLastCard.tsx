import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { selectSpendingPlan } from '../../context/spendingPlanSlice';
import { useStoreSelector } from '../../hooks/useStore';
import { useStack } from '../../navigation/useStack';
import { AllowanceSummary } from './AllowanceSummary';

export function MakeItLastCard(): ReactElement {
  const navigation = useStack();
  const plan = useStoreSelector(selectSpendingPlan);
  return (
    <Card title="Make it last" icon="timelapse">
      {plan ? (
        <AllowanceSummary plan={plan} />
      ) : (
        <AppText tone="muted">
          See what you can spend each day until your next payment.
        </AppText>
      )}
      <Button
        label={plan ? 'Update my figures' : 'Work out my daily amount'}
        look="outlined"
        onPress={() => navigation.navigate('MakeItLast')}
      />
    </Card>
  );
}
