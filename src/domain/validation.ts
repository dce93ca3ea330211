import { formatPounds, parseMoney, type Pence } from './money';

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

/** Counts code points, so that an emoji is not counted as two characters. */
export function checkLength(text: string, limit: number): Verdict {
  const excess = [...text].length - limit;
  return (
    excess <= 0 ||
    `Use ${limit.toLocaleString('en-GB')} characters at most. This is ${excess.toLocaleString('en-GB')} too many.`
  );
}
