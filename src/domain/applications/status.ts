import type { CalendarDate } from '../calendar';
import type { Application, Status } from './application';

/** Where each status can go next. Any other way back is `undoLastChange`. */
export const NEXT_STATUSES: Record<Status, Status[]> = {
  planned: ['applied', 'awaiting', 'awarded', 'rejected', 'withdrawn'],
  applied: ['awaiting', 'awarded', 'rejected', 'withdrawn'],
  awaiting: ['awarded', 'rejected', 'withdrawn'],
  awarded: [],
  rejected: ['awaiting'],
  withdrawn: ['planned'],
};

export function changeStatus(
  application: Application,
  status: Status,
  today: CalendarDate,
): Application {
  if (status === application.status) {
    return application;
  }
  if (!NEXT_STATUSES[application.status].includes(status)) {
    throw new Error(
      `An application cannot go from ${application.status} to ${status}`,
    );
  }
  if (status === 'awarded' && !application.awarded) {
    throw new Error('An award needs an amount');
  }
  const appliedOn = appliedOnAfter(application, status, today);
  const replaced =
    appliedOn === application.appliedOn
      ? {}
      : { appliedOnBefore: application.appliedOn };
  return {
    ...application,
    status,
    appliedOn,
    history: [...application.history, { status, on: today, ...replaced }],
  };
}

function appliedOnAfter(
  application: Application,
  status: Status,
  today: CalendarDate,
): CalendarDate | null {
  if (status === 'planned') {
    return null;
  }
  const justSent =
    application.status === 'planned' &&
    (status === 'applied' || status === 'awaiting');
  return application.appliedOn ?? (justSent ? today : null);
}

/** The day that the application took its current status. */
export function statusSince({ history }: Application): CalendarDate {
  return history[history.length - 1].on;
}

/** With no new date, the change keeps its own. */
export function redateLastChange(
  application: Application,
  on: CalendarDate | null,
): Application {
  const [last] = application.history.slice(-1);
  return {
    ...application,
    history: [
      ...application.history.slice(0, -1),
      { ...last, on: on ?? last.on },
    ],
  };
}

export function canUndo({ history }: Application): boolean {
  return history.length > 1;
}

/** Takes back the last change of status, with the date or award that came with it. */
export function undoLastChange(application: Application): Application {
  if (!canUndo(application)) {
    return application;
  }
  const [previous, { appliedOnBefore = application.appliedOn }] =
    application.history.slice(-2);
  return {
    ...application,
    status: previous.status,
    appliedOn: appliedOnBefore,
    awarded: null,
    history: application.history.slice(0, -1),
  };
}
