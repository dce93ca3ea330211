import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { CardTitle } from '../../components/CardTitle';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Tappable } from '../../components/Tappable';
import { selectOverview } from '../../context/applicationsSlice';
import { useStoreSelector } from '../../hooks/useStore';
import { useStack } from '../../navigation/useStack';
import { StepLine } from '../applications/StepLine';
import { TrackerLink } from '../applications/TrackerLink';

export function ApplicationsCard(): ReactElement {
  const navigation = useStack();
  const { mostPressing } = useStoreSelector(selectOverview);
  return (
    <Card>
      <TrackerLink />
      {mostPressing?.step && (
        <>
          <Divider />
          <Tappable
            onPress={() =>
              navigation.navigate('ApplicationEditor', {
                applicationId: mostPressing.application.id,
              })
            }
          >
            <Column gap="s">
              <CardTitle
                title={mostPressing.application.name}
                subtitle={mostPressing.application.provider}
              />
              <StepLine step={mostPressing.step} />
            </Column>
          </Tappable>
        </>
      )}
    </Card>
  );
}
