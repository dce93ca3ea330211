import { formatPounds, parseMoney, penceIn, type Pence } from './money';

/** True, or the message to show beside the field. */
export type Verdict = true | string;

/** Accepts a blank field, or an amount up to `limit`. */
export function checkMoney(typed: string, limit: Pence): Verdict {
  const parsed = parseMoney(typed);
  if (!parsed.ok) {
    return parsed.message;
  }
  return (
    (parsed.pence ?? 0) <= limit || `Enter ${formatPounds(limit)} or less.`
  );
}

export function checkRequiredMoney(typed: string, limit: Pence): Verdict {
  const verdict = checkMoney(typed, limit);
  return verdict === true && penceIn(typed) === null
    ? 'Enter an amount, even if it is 0.'
    : verdict;
}

/** Counts code points, so that an emoji is not counted as two characters. */
export function checkLength(text: string, limit: number): Verdict {
  const excess = [...text].length - limit;
  return (
    excess <= 0 ||
    `Use ${limit.toLocaleString('en-GB')} characters at most. This is ${excess.toLocaleString('en-GB')} too many.`
  );
}
