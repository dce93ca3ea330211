import { isOpen, type Application } from '../applications/application';
import { atLocalHour, type CalendarDate } from '../calendar';
import type { LocalNotification } from './notification';

const REMINDER_HOUR = 9;
// Android holds 50 pending notifications and iOS 64. Later ones join as these fire.
const MAX_PENDING = 40;

export function isStillToCome(remindOn: CalendarDate, now: Date): boolean {
  return atLocalHour(remindOn, REMINDER_HOUR) > now;
}

/** The reminders still to come, soonest first. */
export function reminders(
  applications: readonly Application[],
  now: Date,
): LocalNotification[] {
  return applications
    .flatMap(({ id, status, remindOn }) =>
      isOpen(status) && remindOn ? [reminder(id, remindOn)] : [],
    )
    .filter(({ fireAt }) => fireAt > now.getTime())

    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, MAX_PENDING);
}

// The text never names the fund: on a lock screen that could reveal care experience or hardship.
function reminder(id: string, remindOn: CalendarDate): LocalNotification {
  return {
    id: `reminder-${id}-${remindOn}`,
    fireAt: atLocalHour(remindOn, REMINDER_HOUR).getTime(),
    title: 'Your reminder for today',
    body: 'Open Termpenny to see your next step.',
    target: { kind: 'application', id },
  };
}
