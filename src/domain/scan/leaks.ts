import { groupBy } from '../group';
import { formatPounds, sum, type Pence } from '../money';
import { listOf } from '../words';
import { monthlyLine, type Budget } from './budget';
import { monthlyCost, studentSaving, type Subscription } from './subscription';
import { priceById, type SubscriptionPrice } from './subscriptionPrices';

export type LeakKind =
  | 'subscription_non_student'
  | 'duplicate_category'
  | 'unused_flag'
  | 'food_high'
  | 'bills_high';

export interface Leak {
  kind: LeakKind;
  description: string;
  monthlySaving: Pence;
  /** The saving rests on a doubtful student price. */
  approximate: boolean;
}

const FOOD_GUIDE: Pence = 25_000;
const BILLS_GUIDE: Pence = 12_000;

type Prices = readonly SubscriptionPrice[];

/** Every way to spend less, largest saving first. Some are alternatives to each other. */
export function findLeaks(budget: Budget, prices: Prices): Leak[] {
  const inUse = budget.subscriptions.filter(each => !each.unused);
  return [
    ...studentPlanLeaks(inUse, prices),
    ...overlaps(inUse, prices).map(duplicateLeak),
    ...budget.subscriptions.filter(each => each.unused).map(unusedLeak),
    ...foodLeaks(budget),
    ...billsLeaks(budget),
  ].sort((a, b) => b.monthlySaving - a.monthlySaving);
}

/** Counts each subscription once: cancelled or switched, never both. */
export function subscriptionSavings(
  subscriptions: readonly Subscription[],
  prices: Prices,
): Pence {
  const inUse = subscriptions.filter(each => !each.unused);
  const spares = overlaps(inUse, prices).flatMap(overlap => overlap.spares);
  return sum(
    subscriptions.map(each =>
      each.unused || spares.includes(each)
        ? monthlyCost(each)
        : studentSaving(each, prices),
    ),
  );
}

export function totalSaving(budget: Budget, prices: Prices): Pence {
  return subscriptionSavings(budget.subscriptions, prices) + foodSaving(budget);
}

function leak(kind: LeakKind, monthlySaving: Pence, description: string): Leak {
  return { kind, description, monthlySaving, approximate: false };
}

function studentPlanLeaks(
  subscriptions: Subscription[],
  prices: Prices,
): Leak[] {
  return subscriptions
    .map(each => ({
      ...leak(
        'subscription_non_student',
        studentSaving(each, prices),
        `${each.name} has a cheaper student plan.`,
      ),
      approximate:
        priceById(prices, each.catalogId)?.studentIsDoubtful ?? false,
    }))
    .filter(each => each.monthlySaving > 0);
}

/** Services that do the same job: the dearest, and the rest. */
interface Overlap {
  dearest: Subscription;
  spares: Subscription[];
}

function overlaps(subscriptions: Subscription[], prices: Prices): Overlap[] {
  const byCategory = groupBy(
    subscriptions,
    each => priceById(prices, each.catalogId)?.category,
  );
  // Services that the catalogue does not know have nothing in common.
  byCategory.delete(undefined);
  return [...byCategory.values()]
    .filter(group => group.length > 1)
    .map(group => group.sort((a, b) => monthlyCost(b) - monthlyCost(a)))
    .map(([dearest, ...spares]) => ({ dearest, spares }));
}

function duplicateLeak({ dearest, spares }: Overlap): Leak {
  const names = listOf(spares.map(each => each.name));
  return leak(
    'duplicate_category',
    sum(spares.map(monthlyCost)),
    `${dearest.name} does a similar job to ${names}. You could keep just the first.`,
  );
}

function unusedLeak(subscription: Subscription): Leak {
  return leak(
    'unused_flag',
    monthlyCost(subscription),
    `You don't use ${subscription.name}, so you could cancel it.`,
  );
}

function foodSaving(budget: Budget): Pence {
  return Math.max(0, monthlyLine(budget, 'food') - FOOD_GUIDE);
}

function foodLeaks(budget: Budget): Leak[] {
  const saving = foodSaving(budget);
  const description = `Food is above ${formatPounds(FOOD_GUIDE)} a month. That is a guide for one person, and you may need more.`;
  return saving > 0 ? [leak('food_high', saving, description)] : [];
}

function billsLeaks(budget: Budget): Leak[] {
  const description = `Bills are above ${formatPounds(BILLS_GUIDE)} a month. Another tariff or supplier may cost less.`;
  return monthlyLine(budget, 'bills') > BILLS_GUIDE
    ? [leak('bills_high', 0, description)]
    : [];
}
