import { addDays, addWorkingDays, type CalendarDate } from '../calendar';
import type { Application } from './application';
import { decisionExpectedOn } from './nextStep';

interface ReminderChoice {
  label: string;
  date: CalendarDate;
}

/** The quick choices that still lie ahead. */
export function reminderChoices(
  application: Application,
  today: CalendarDate,
): ReminderChoice[] {
  const tomorrow = addDays(today, 1);
  const choices = [{ label: 'Tomorrow', date: tomorrow }];

  const { status, deadline } = application;
  if (status === 'planned' && deadline !== null && deadline > tomorrow) {
    const threeDaysBefore = addDays(deadline, -3);
    choices.push({
      label: 'Before the deadline',
      date: threeDaysBefore > today ? threeDaysBefore : addDays(deadline, -1),
    });
  }

  const expectedOn = decisionExpectedOn(application);
  if (expectedOn !== null) {
    choices.push({
      label: 'The day to chase',
      date: addWorkingDays(expectedOn, 1),
    });
  }
  return choices.filter(choice => choice.date > today);
}
