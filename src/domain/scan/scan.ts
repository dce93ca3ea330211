import { budgetMonth, toCalendarDate, type CalendarDate } from '../calendar';
import type { Pence } from '../money';
import { monthlySubscriptions, monthlyTotal, type Budget } from './budget';
import { findLeaks, totalSaving, type Leak } from './leaks';
import { COST_LINES, INCOME_LINES } from './lines';
import type { Subscription } from './subscription';
import type { SubscriptionPrice } from './subscriptionPrices';

interface Figures {
  totalIncome: Pence;
  totalOut: Pence;
  /** Income less outgoings: negative means short. */
  shortfall: Pence;
  /** Counted from the start of the budget month. Null when money is not short. */
  daysUntilEmpty: number | null;
  leaks: Leak[];
  totalSaving: Pence;
}

export interface Scan extends Budget, Figures {
  id: string;
  createdAt: string;
  scannedOn: CalendarDate;
  /** The budget month that held the scan, kept so that its figures never move. */
  monthStart: CalendarDate;
  daysInMonth: number;
}

interface ScanContext {
  id: string;
  now: Date;
  monthStartDay: number;
  prices: readonly SubscriptionPrice[];
}

export function createScan(
  budget: Budget,
  { id, now, monthStartDay, prices }: ScanContext,
): Scan {
  const scannedOn = toCalendarDate(now);
  const month = budgetMonth(scannedOn, monthStartDay);
  return {
    ...budget,
    ...workOutFigures(budget, month.days, prices),
    id,
    createdAt: now.toISOString(),
    scannedOn,
    monthStart: month.start,
    daysInMonth: month.days,
  };
}

/** The same scan, worked out again with other subscriptions. */
export function withSubscriptions(
  scan: Scan,
  subscriptions: Subscription[],
  prices: readonly SubscriptionPrice[],
): Scan {
  const changed = { ...scan, subscriptions };
  return { ...changed, ...workOutFigures(changed, scan.daysInMonth, prices) };
}

export function daysUntilEmpty({
  totalIncome,
  totalOut,
  daysInMonth,
}: Pick<Scan, 'totalIncome' | 'totalOut' | 'daysInMonth'>): number | null {
  if (totalIncome >= totalOut) {
    return null;
  }
  // Dividing first would lose a day to floating point on exact fractions.
  return Math.floor((totalIncome * daysInMonth) / totalOut);
}

function workOutFigures(
  budget: Budget,
  daysInMonth: number,
  prices: readonly SubscriptionPrice[],
): Figures {
  const totalIncome = monthlyTotal(budget, INCOME_LINES);
  const totalOut =
    monthlyTotal(budget, COST_LINES) + monthlySubscriptions(budget);
  return {
    totalIncome,
    totalOut,
    shortfall: totalIncome - totalOut,
    daysUntilEmpty: daysUntilEmpty({ totalIncome, totalOut, daysInMonth }),
    leaks: findLeaks(budget, prices),
    totalSaving: totalSaving(budget, prices),
  };
}
