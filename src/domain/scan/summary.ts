import { addDays, formatDay, type CalendarDate } from '../calendar';
import { formatPence, type Pence } from '../money';
import { countOf } from '../words';
import { toWeekly } from './amount';
import type { Scan } from './scan';

export type Standing = 'shortfall' | 'surplus' | 'even';

export function standingOf(balance: Pence): Standing {
  if (balance === 0) {
    return 'even';
  }
  return balance < 0 ? 'shortfall' : 'surplus';
}

/** "£63.82 short", "£72.34 left over" */
export function describeBalance(balance: Pence): string {
  return `${formatPence(Math.abs(balance))} ${balance < 0 ? 'short' : 'left over'}`;
}

export function describeWeek({ shortfall }: Scan): string {
  if (shortfall === 0) {
    return 'What comes in exactly covers what goes out.';
  }
  return `That is ${formatPence(toWeekly(Math.abs(shortfall)))} a week ${shortfall < 0 ? 'short' : 'left over'}.`;
}

/** Null when the money lasts the month. The date is given only while it is ahead. */
export function describeRunningOut(
  scan: Scan,
  today: CalendarDate,
): { headline: string; detail: string } | null {
  if (scan.daysUntilEmpty === null) {
    return null;
  }
  const emptyOn = addDays(scan.monthStart, scan.daysUntilEmpty);
  const counted = `Counted from the start of a ${scan.daysInMonth}-day month`;
  return {
    headline:
      scan.daysUntilEmpty === 0
        ? 'Money runs out on the first day'
        : `Money runs out in ${countOf(scan.daysUntilEmpty, 'day')}`,
    detail:
      emptyOn > today
        ? `${counted}, that is around ${formatDay(emptyOn)}.`
        : `${counted}, so that day has already come.`,
  };
}

export function describeChange(scan: Scan, previous: Scan): string {
  const change = scan.shortfall - previous.shortfall;
  const lastScan = `your scan on ${formatDay(previous.scannedOn)}`;
  if (change === 0) {
    return `The same as ${lastScan}.`;
  }
  return `${formatPence(Math.abs(change))} a month ${change > 0 ? 'better' : 'worse'} off than ${lastScan}.`;
}
