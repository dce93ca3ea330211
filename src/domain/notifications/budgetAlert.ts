import {
  addDays,
  atLocalHour,
  budgetMonth,
  formatDay,
  toCalendarDate,
  type BudgetMonth,
} from '../calendar';
import { formatPence } from '../money';
import type { Scan } from '../scan/scan';
import type { Settings } from '../settings';
import type { LocalNotification } from './notification';

const ALERT_HOUR = 18;
// No amount, because a locked phone shows the title.
const TITLE = 'Your month is nearly over';

export function budgetAlert(
  scan: Scan | undefined,
  settings: Settings,
  now: Date,
): LocalNotification | null {
  if (!scan || !needsAlert(scan, settings)) {
    return null;
  }
  const time = nextAlertTime(settings, now);
  return {
    id: `budget-${toCalendarDate(time)}`,
    fireAt: time.getTime(),
    title: TITLE,
    body: projection(scan),
    target: { kind: 'result' },
  };
}

/** The same warning for Home, from this month's alert time until the month ends. */
export function budgetWarning(
  scan: Scan | undefined,
  settings: Settings,
  now: Date,
): string | null {
  if (!scan || !needsAlert(scan, settings)) {
    return null;
  }
  const thisMonth = budgetMonth(toCalendarDate(now), settings.monthStartDay);
  return alertTime(thisMonth, settings) <= now
    ? `${TITLE}. ${projection(scan)}`
    : null;
}

function needsAlert(scan: Scan, settings: Settings): boolean {
  return settings.alertsEnabled && scan.shortfall < settings.alertThreshold;
}

function projection(scan: Scan): string {
  const balance =
    scan.shortfall < 0
      ? `${formatPence(-scan.shortfall)} short`
      : `with ${formatPence(scan.shortfall)} left`;
  return `Going by your scan on ${formatDay(scan.scannedOn)}, you may end the month ${balance}.`;
}

function nextAlertTime(settings: Settings, now: Date): Date {
  const thisMonth = budgetMonth(toCalendarDate(now), settings.monthStartDay);
  const nextMonth = budgetMonth(
    addDays(thisMonth.end, 1),
    settings.monthStartDay,
  );
  const thisMonthsTime = alertTime(thisMonth, settings);
  return thisMonthsTime > now ? thisMonthsTime : alertTime(nextMonth, settings);
}

function alertTime(month: BudgetMonth, settings: Settings): Date {
  return atLocalHour(addDays(month.end, -settings.alertOffsetDays), ALERT_HOUR);
}
