import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { choicesOf } from '../../components/choice';
import { ChoiceChips } from '../../components/ChoiceChips';
import { DateField } from '../../components/form/DateField';
import { MoneyField } from '../../components/form/MoneyField';
import { selectToday } from '../../context/clockSlice';
import {
  STATUS_NAMES,
  type Application,
  type Status,
} from '../../domain/applications/application';
import {
  checkAwaitingSince,
  checkAwarded,
} from '../../domain/applications/checks';
import type { ApplicationDraft } from '../../domain/applications/draft';
import { canUndo, NEXT_STATUSES } from '../../domain/applications/status';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStoreSelector } from '../../hooks/useStore';
import { naturalNext } from '../applications/naturalNext';

interface Props {
  application: Application;
  onMove: (status: Status) => void;
  onUndo: () => void;
}

const MEANINGS: Record<Status, string> = {
  planned: 'You have not sent it yet.',
  applied: 'You have sent it. It is awaiting once they have all they need.',
  awaiting: 'They have all they need, and are deciding.',
  awarded: 'They said yes.',
  rejected: 'They said no this time.',
  withdrawn: 'You decided not to go on with it.',
};

export function StatusPicker({
  application,
  onMove,
  onUndo,
}: Props): ReactElement {
  const { control, getValues } = useFormContext<ApplicationDraft>();
  const shown = useController({ control, name: 'status' }).field;
  const today = useStoreSelector(selectToday);
  const { status } = application;
  const next = naturalNext(application);
  useAnnouncement(`Status: ${STATUS_NAMES[status]}`);

  return (
    <Card title="Status" icon="flag">
      <ChoiceChips
        label="Status"
        choices={choicesOf([status, ...NEXT_STATUSES[status]], STATUS_NAMES)}
        value={shown.value}
        // An award waits for its amount. Any other status is saved at once.
        onChange={chosen =>
          chosen === 'awarded' ? shown.onChange(chosen) : onMove(chosen)
        }
      />
      <AppText variant="small" tone="muted">
        {MEANINGS[shown.value]}
      </AppText>
      {shown.value === 'awarded' && (
        <MoneyField
          name="awarded"
          label="Amount awarded"
          check={typed =>
            getValues('status') !== 'awarded' || checkAwarded(typed)
          }
          autoFocus={status !== 'awarded'}
        />
      )}
      {shown.value === 'awaiting' && (
        <DateField
          name="statusSince"
          label="Awaiting since"
          latest={today}
          check={checkAwaitingSince}
        />
      )}
      {next && shown.value === status && (
        <Button
          label={next.label}
          look="outlined"
          onPress={() => onMove(next.status)}
        />
      )}
      {canUndo(application) && shown.value === status && (
        <Button
          label="Undo last change"
          look="plain"
          icon="undo"
          onPress={onUndo}
        />
      )}
    </Card>
  );
}
