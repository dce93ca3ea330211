import dayjs from 'dayjs';

/** A day on the phone's own calendar, as `YYYY-MM-DD`. These sort as text. */
export type CalendarDate = string;

export interface BudgetMonth {
  start: CalendarDate;
  end: CalendarDate;
  days: number;
}

const DATE_FORMAT = 'YYYY-MM-DD';
// Sunday is 0.
const WEEKEND = [6, 0];

export function toCalendarDate(moment: Date): CalendarDate {
  return dayjs(moment).format(DATE_FORMAT);
}

export function atLocalHour(date: CalendarDate, hour: number): Date {
  return dayjs(date).hour(hour).toDate();
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dayjs(date).add(days, 'day').format(DATE_FORMAT);
}

/** Skips weekends. Bank holidays differ across the UK, so they count as working days. */
export function addWorkingDays(
  date: CalendarDate,
  workingDays: number,
): CalendarDate {
  const start = dayjs(date);
  let days = 0;
  let counted = 0;
  while (counted < workingDays) {
    days += 1;
    if (!WEEKEND.includes((start.day() + days) % 7)) {
      counted += 1;
    }
  }
  return start.add(days, 'day').format(DATE_FORMAT);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return dayjs(to).diff(from, 'day');
}

/** The budget month that holds `date`. `startDay` is 1 to 28. */
export function budgetMonth(date: CalendarDate, startDay: number): BudgetMonth {
  const day = dayjs(date);
  const monthsBack = day.date() < startDay ? 1 : 0;
  const start = day.date(startDay).subtract(monthsBack, 'month');
  const nextStart = start.add(1, 'month');
  return {
    start: start.format(DATE_FORMAT),
    end: nextStart.subtract(1, 'day').format(DATE_FORMAT),
    days: nextStart.diff(start, 'day'),
  };
}

/** Counts today. */
export function daysLeftInMonth(today: CalendarDate, startDay: number): number {
  return daysBetween(today, budgetMonth(today, startDay).end) + 1;
}

/** "4 Feb" */
export function formatDay(date: CalendarDate): string {
  return dayjs(date).format('D MMM');
}

/** "4 Feb 2027" */
export function formatFullDate(date: CalendarDate): string {
  return dayjs(date).format('D MMM YYYY');
}
