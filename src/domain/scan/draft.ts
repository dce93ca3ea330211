import { penceIn, toFieldText, type Pence } from '../money';
import { MONTHS_IN_YEAR, type Amount, type Period } from './amount';
import type { Budget } from './budget';
import { forEveryLine, type Line } from './lines';
import type { Subscription } from './subscription';
import {
  priceById,
  priceByName,
  suggestedPrice,
  type SubscriptionPrice,
} from './subscriptionPrices';

export interface AmountDraft {
  text: string;
  period: Period;
}

export interface SubscriptionDraft {
  name: string;
  price: AmountDraft;
  studentPlan: boolean;
  /** In a rescan, the subscription that this row began as. */
  previous: Subscription | null;
}

/** A budget while it is being typed. */
export interface BudgetDraft {
  lines: Record<Line, AmountDraft>;
  rentIncludesBills: boolean;
  monthsToLast: number;
  subscriptions: SubscriptionDraft[];
}

type Prices = readonly SubscriptionPrice[];

const LARGEST_LIKELY_MONTHLY_LOAN: Pence = 200_000;

export function blankDraft(): BudgetDraft {
  return {
    lines: forEveryLine(line => ({
      text: '',
      period: line === 'food' ? 'week' : 'month',
    })),
    rentIncludesBills: false,
    monthsToLast: MONTHS_IN_YEAR,
    subscriptions: [],
  };
}

export function suggestedPriceDraft(
  service: SubscriptionPrice | undefined,
  onStudentPlan: boolean,
): AmountDraft {
  return {
    text: service ? toFieldText(suggestedPrice(service, onStudentPlan)) : '',
    period: 'month',
  };
}

export function newSubscriptionDraft(
  service?: SubscriptionPrice,
): SubscriptionDraft {
  return {
    name: service?.name ?? '',
    price: suggestedPriceDraft(service, false),
    studentPlan: false,
    previous: null,
  };
}

export function toDraft(budget: Budget, prices: Prices): BudgetDraft {
  return {
    lines: forEveryLine(line => {
      const { pence, period } = budget.lines[line];
      return { text: pence === 0 ? '' : toFieldText(pence), period };
    }),
    rentIncludesBills: budget.rentIncludesBills,
    monthsToLast: budget.monthsToLast,
    subscriptions: budget.subscriptions.map(each => ({
      name: priceById(prices, each.catalogId)?.name ?? each.name,
      price: { text: toFieldText(each.price.pence), period: each.price.period },
      studentPlan: each.studentPlan,
      previous: each,
    })),
  };
}

/** Reads a draft that has passed its checks. */
export function toBudget(draft: BudgetDraft, prices: Prices): Budget {
  return {
    lines: forEveryLine(line => toAmount(draft.lines[line])),
    rentIncludesBills: draft.rentIncludesBills,
    monthsToLast: draft.monthsToLast,
    subscriptions: draft.subscriptions.map(each =>
      toSubscription(each, prices),
    ),
  };
}

export function toAmount({ text, period }: AmountDraft): Amount {
  return { pence: penceIn(text) ?? 0, period };
}

export function looksLikeTermlyLoan(loan: AmountDraft): boolean {
  return (
    loan.period === 'month' &&
    toAmount(loan).pence > LARGEST_LIKELY_MONTHLY_LOAN
  );
}

function toSubscription(
  draft: SubscriptionDraft,
  prices: Prices,
): Subscription {
  const service = priceByName(prices, draft.name);
  const name = service?.name ?? draft.name.trim();
  // What the audit recorded carries over, unless the row now names something else.
  const audited = draft.previous?.name === name ? draft.previous : null;
  return {
    catalogId: service?.catalogId ?? null,
    name,
    price: toAmount(draft.price),
    studentPlan: draft.studentPlan,
    unused: audited?.unused ?? false,
    priceBeforeSwitch:
      audited && draft.studentPlan ? audited.priceBeforeSwitch : null,
  };
}
