import type { CalendarDate } from '../calendar';
import { compareText } from '../compare';
import { sum, type Pence } from '../money';
import { isOpen, STATUSES, type Application, type Status } from './application';
import { nextStep, STEP_KINDS, type NextStep } from './nextStep';

export interface Entry {
  application: Application;
  step: NextStep | null;
}

export interface Overview {
  /** Only the statuses in use, each with its most pressing entry first. */
  groups: { status: Status; entries: Entry[] }[];
  mostPressing: Entry | undefined;
  /** Requested and not yet decided. */
  undecided: Pence;
  awarded: Pence;
}

export function overviewOf(
  applications: readonly Application[],
  today: CalendarDate,
): Overview {
  const entries = applications
    .map(application => ({ application, step: nextStep(application, today) }))
    .sort(mostPressingFirst);
  const groups = STATUSES.map(status => ({
    status,
    entries: entries.filter(entry => entry.application.status === status),
  }));
  return {
    groups: groups.filter(group => group.entries.length > 0),
    mostPressing: entries.find(entry => entry.step !== null),
    undecided: sum(
      applications.map(({ status, requested }) =>
        isOpen(status) ? (requested ?? 0) : 0,
      ),
    ),
    awarded: sum(
      applications.map(({ status, awarded }) =>
        status === 'awarded' ? (awarded ?? 0) : 0,
      ),
    ),
  };
}

function mostPressingFirst({ step: a }: Entry, { step: b }: Entry): number {
  if (a === null || b === null) {
    return Number(a === null) - Number(b === null);
  }
  return (
    STEP_KINDS.indexOf(a.kind) - STEP_KINDS.indexOf(b.kind) ||
    compareText(a.on, b.on)
  );
}
