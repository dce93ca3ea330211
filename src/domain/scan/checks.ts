import { formatPounds, parseMoney, type Pence } from '../money';
import { checkLength, type Verdict } from '../validation';
import { toMonthly } from './amount';
import type { AmountDraft } from './draft';

export const MAX_SUBSCRIPTIONS = 30;
const MAX_MONTHLY: Pence = 1_000_000;
const MAX_NAME_LENGTH = 80;

/** The limit is on the monthly figure, so a year's loan can be typed whole. */
export function checkAmount(
  { text, period }: AmountDraft,
  monthsToLast?: number,
): Verdict {
  const parsed = parseMoney(text);
  if (!parsed.ok) {
    return parsed.message;
  }
  const monthly = toMonthly({ pence: parsed.pence ?? 0, period }, monthsToLast);
  return (
    monthly <= MAX_MONTHLY ||
    `That is over the limit of ${formatPounds(MAX_MONTHLY)} a month. Check the amount and its period.`
  );
}

export function checkSubscriptionPrice(price: AmountDraft): Verdict {
  const parsed = parseMoney(price.text);
  return parsed.ok && parsed.pence === null
    ? 'Enter the price you pay.'
    : checkAmount(price);
}

export function checkSubscriptionName(typed: string): Verdict {
  const name = typed.trim();
  return name === ''
    ? 'Enter a name for this subscription.'
    : checkLength(name, MAX_NAME_LENGTH);
}
