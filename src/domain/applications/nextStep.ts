import {
  addWorkingDays,
  daysBetween,
  formatDay,
  type CalendarDate,
} from '../calendar';
import { countOf } from '../words';
import type { Application } from './application';
import { statusSince } from './status';

/** Most pressing first. */
export const STEP_KINDS = [
  'dueSoon',
  'chase',
  'overdue',
  'prepare',
  'wait',
  'automatic',
] as const;

export interface NextStep {
  kind: (typeof STEP_KINDS)[number];
  text: string;
  /** The date that matters to this step, if there is one. */
  on: CalendarDate | null;
}

const DUE_SOON_DAYS = 7;
const USUAL_WORKING_DAYS = 20;
const EMERGENCY_WORKING_DAYS = 2;

/** Null once the application is closed. */
export function nextStep(
  application: Application,
  today: CalendarDate,
): NextStep | null {
  if (application.status === 'planned') {
    return (
      deadlineStep(application.deadline, today) ?? preparationStep(application)
    );
  }
  const on = decisionExpectedOn(application);
  if (on === null) {
    return null;
  }
  return today > on
    ? { kind: 'chase', text: 'Time to chase', on }
    : { kind: 'wait', text: `Decision expected around ${formatDay(on)}`, on };
}

export function isUrgent({ kind }: NextStep): boolean {
  return kind === 'dueSoon' || kind === 'chase' || kind === 'overdue';
}

export function workingDaysToDecide({
  decisionWorkingDays,
  fundType,
}: Application): number {
  return (
    decisionWorkingDays ??
    (fundType === 'emergency' ? EMERGENCY_WORKING_DAYS : USUAL_WORKING_DAYS)
  );
}

/** Null unless a decision is being waited for. */
export function decisionExpectedOn(
  application: Application,
): CalendarDate | null {
  const { status, appliedOn } = application;
  if (status !== 'applied' && status !== 'awaiting') {
    return null;
  }
  const changedOn = statusSince(application);
  const waitingSince =
    status === 'awaiting' ? changedOn : (appliedOn ?? changedOn);
  return addWorkingDays(waitingSince, workingDaysToDecide(application));
}

function deadlineStep(
  on: CalendarDate | null,
  today: CalendarDate,
): NextStep | null {
  if (on === null) {
    return null;
  }
  const days = daysBetween(today, on);
  if (days > DUE_SOON_DAYS) {
    return null;
  }
  if (days < 0) {
    return {
      kind: 'overdue',
      text: `Was due ${formatDay(on)}: ask if you can still apply`,
      on,
    };
  }
  const when = ['today', 'tomorrow'][days] ?? `in ${days} days`;
  return { kind: 'dueSoon', text: `Due ${when}`, on };
}

function preparationStep({
  automatic,
  evidence,
  deadline: on,
}: Application): NextStep {
  if (automatic) {
    return { kind: 'automatic', text: 'Automatic: check that it is paid', on };
  }
  if (evidence.length === 0) {
    return { kind: 'prepare', text: 'Check what you need, then apply', on };
  }
  const ready = evidence.filter(item => item.ready).length;
  const text =
    ready === evidence.length
      ? 'Ready to apply'
      : `${ready} of ${countOf(evidence.length, 'document')} ready`;
  return { kind: 'prepare', text, on };
}
