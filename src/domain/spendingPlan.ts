import { daysBetween, type CalendarDate } from './calendar';
import { penceIn, toFieldText, type Pence } from './money';
import { checkMoney, checkRequiredMoney, type Verdict } from './validation';

/** The answers to "Make it last". */
export interface SpendingPlan {
  available: Pence;
  billsDue: Pence;
  nextPaymentOn: CalendarDate;
  enteredOn: CalendarDate;
}

export type Allowance =
  | { kind: 'daily'; perDay: Pence; days: number }
  | { kind: 'missing'; missing: Pence };

const MAX_AMOUNT: Pence = 10_000_000;

/** Counts from the day it was entered, because later spending is unknown. */
export function allowanceOf(plan: SpendingPlan): Allowance {
  const spare = plan.available - plan.billsDue;
  if (spare < 0) {
    return { kind: 'missing', missing: -spare };
  }
  const days = daysBetween(plan.enteredOn, plan.nextPaymentOn);
  return { kind: 'daily', perDay: Math.floor(spare / days), days };
}

export function hasEnded(plan: SpendingPlan, today: CalendarDate): boolean {
  return today >= plan.nextPaymentOn;
}

/** A plan while it is being typed. */
export interface PlanDraft {
  available: string;
  billsDue: string;
  nextPaymentOn: CalendarDate | null;
}

export function toPlanDraft(plan: SpendingPlan | null): PlanDraft {
  return {
    available: toFieldText(plan?.available ?? null),
    billsDue: toFieldText(plan?.billsDue || null),
    nextPaymentOn: plan?.nextPaymentOn ?? null,
  };
}

/** Reads a draft that has passed its checks. */
export function toSpendingPlan(
  { available, billsDue, nextPaymentOn }: PlanDraft,
  today: CalendarDate,
): SpendingPlan {
  if (nextPaymentOn === null) {
    throw new Error('A spending plan needs a payment date');
  }
  return {
    available: penceIn(available) ?? 0,
    billsDue: penceIn(billsDue) ?? 0,
    nextPaymentOn,
    enteredOn: today,
  };
}

export function checkBillsDue(typed: string): Verdict {
  return checkMoney(typed, MAX_AMOUNT);
}

export function checkAvailable(typed: string): Verdict {
  return checkRequiredMoney(typed, MAX_AMOUNT);
}

export function checkNextPayment(
  date: CalendarDate | null,
  today: CalendarDate,
): Verdict {
  if (date === null) {
    return 'Choose the date of your next payment.';
  }
  return date > today || 'Choose a date after today.';
}
