import type { Pence } from '../money';
import { toMonthly, type Amount } from './amount';
import { priceById, type SubscriptionPrice } from './subscriptionPrices';

export interface Subscription {
  /** Null for a service that the catalogue does not know. */
  catalogId: string | null;
  name: string;
  price: Amount;
  studentPlan: boolean;
  unused: boolean;
  /** What it cost before "Mark switched", kept so that it can be undone. */
  priceBeforeSwitch: Amount | null;
}

/** A yearly subscription buys twelve months, however long the loan has to last. */
export function monthlyCost(subscription: Subscription): Pence {
  return toMonthly(subscription.price);
}

/** What moving to the student plan would save each month; 0 when nothing. */
export function studentSaving(
  subscription: Subscription,
  prices: readonly SubscriptionPrice[],
): Pence {
  const studentMonthly =
    priceById(prices, subscription.catalogId)?.studentMonthly ?? null;
  if (subscription.studentPlan || studentMonthly === null) {
    return 0;
  }
  return Math.max(0, monthlyCost(subscription) - studentMonthly);
}

export function markSwitched(
  subscription: Subscription,
  prices: readonly SubscriptionPrice[],
): Subscription {
  const saving = studentSaving(subscription, prices);
  if (saving === 0) {
    return subscription;
  }
  return {
    ...subscription,
    studentPlan: true,
    price: { pence: monthlyCost(subscription) - saving, period: 'month' },
    priceBeforeSwitch: subscription.price,
  };
}

export function undoSwitch(subscription: Subscription): Subscription {
  if (subscription.priceBeforeSwitch === null) {
    return subscription;
  }
  return {
    ...subscription,
    studentPlan: false,
    price: subscription.priceBeforeSwitch,
    priceBeforeSwitch: null,
  };
}
