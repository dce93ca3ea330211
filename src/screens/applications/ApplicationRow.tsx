import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardTitle } from '../../components/CardTitle';
import { Column } from '../../components/Column';
import { IconLine } from '../../components/IconLine';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { Tappable } from '../../components/Tappable';
import type { Entry } from '../../domain/applications/overview';
import { changeStatus } from '../../domain/applications/status';
import { formatPence } from '../../domain/money';
import { useStack } from '../../navigation/useStack';
import { naturalNext } from './naturalNext';
import { StepLine } from './StepLine';
import { useApplicationChange } from './useApplicationChange';

interface Props {
  entry: Entry;
  onDelete: () => void;
}

export function ApplicationRow({
  entry: { application, step },
  onDelete,
}: Props): ReactElement {
  const navigation = useStack();
  const { id, name, provider, status, awarded } = application;
  const change = useApplicationChange(id);
  const next = naturalNext(application);
  const open = (): void =>
    navigation.navigate('ApplicationEditor', { applicationId: id });

  return (
    <SwipeToDelete onDelete={onDelete}>
      <Card>
        <Tappable onPress={open}>
          <Column gap="s">
            <CardTitle title={name} subtitle={provider} />
            {step && <StepLine step={step} />}
            {awarded !== null && (
              <IconLine
                strong
                icon="check-circle"
                tone="surplus"
                text={`${formatPence(awarded)} awarded`}
              />
            )}
            {status === 'rejected' && (
              <IconLine icon="alt-route" text="See what you can do next" />
            )}
          </Column>
        </Tappable>
        {step && next && (
          <Button
            label={next.label}
            about={name}
            look="outlined"
            onPress={() =>
              change((current, today) =>
                changeStatus(current, next.status, today),
              )
            }
          />
        )}
        {status === 'awaiting' && (
          <Button
            label="Record the decision"
            about={name}
            look="outlined"
            onPress={open}
          />
        )}
      </Card>
    </SwipeToDelete>
  );
}
