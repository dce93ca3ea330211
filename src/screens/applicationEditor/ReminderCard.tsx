import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DateField } from '../../components/form/DateField';
import { NotificationProblem } from '../../components/NotificationProblem';
import { selectToday } from '../../context/clockSlice';
import { useServices } from '../../context/ServicesContext';
import type { Application } from '../../domain/applications/application';
import type { ApplicationDraft } from '../../domain/applications/draft';
import { reminderChoices } from '../../domain/applications/reminderChoices';
import { redateLastChange } from '../../domain/applications/status';
import { isStillToCome } from '../../domain/notifications/reminders';
import { useStoreSelector } from '../../hooks/useStore';

interface Props {
  application: Application;
}

export function ReminderCard({ application }: Props): ReactElement {
  const { clock } = useServices();
  const today = useStoreSelector(selectToday);
  const { control, setValue } = useFormContext<ApplicationDraft>();
  const [remindOn, deadline, appliedOn, statusSince] = useWatch({
    control,
    name: ['remindOn', 'deadline', 'appliedOn', 'statusSince'],
  });
  const withTypedDates = {
    ...redateLastChange(application, statusSince),
    deadline,
    appliedOn,
  };
  const hasPassed = remindOn !== null && !isStillToCome(remindOn, clock.now());

  return (
    <Card title="Reminder" icon="notifications-none">
      <DateField
        name="remindOn"
        label="Reminder date"
        earliest={today}
        hint={
          hasPassed
            ? '9am on that day has passed. Choose a later day to get a reminder.'
            : 'It comes at around 9am, and never names the fund.'
        }
      />
      <ChipRow>
        {reminderChoices(withTypedDates, today).map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => setValue('remindOn', date, { shouldDirty: true })}
          />
        ))}
      </ChipRow>
      {application.remindOn !== null && !hasPassed && (
        <NotificationProblem what="this reminder" />
      )}
    </Card>
  );
}
