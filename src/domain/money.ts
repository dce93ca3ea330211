/** Money is always a whole number of pence. */
export type Pence = number;

/** A blank field parses to null, and each form decides what that means. */
export type ParsedMoney =
  { ok: true; pence: Pence | null } | { ok: false; message: string };

const WITH_DECIMAL_POINT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
// Some keypads have a comma and no point.
const WITH_DECIMAL_COMMA = /^(\d*),(\d{0,2})$/;

export function parseMoney(typed: string): ParsedMoney {
  const text = typed.trim().replace(/^£\s*/, '');
  if (text === '') {
    return { ok: true, pence: null };
  }
  if (/^[-−–]/.test(text)) {
    return { ok: false, message: 'An amount cannot be negative.' };
  }
  const match = WITH_DECIMAL_POINT.exec(text) ?? WITH_DECIMAL_COMMA.exec(text);
  if (!match || !/\d/.test(text)) {
    return { ok: false, message: whyNotAnAmount(text) };
  }
  const [, pounds, decimals = ''] = match;
  if (decimals.length > 2) {
    return { ok: false, message: 'Use two decimal places at most.' };
  }
  const pence = Number(pounds.replaceAll(',', '') + decimals.padEnd(2, '0'));
  return Number.isSafeInteger(pence)
    ? { ok: true, pence }
    : { ok: false, message: 'That amount is too large.' };
}

function whyNotAnAmount(text: string): string {
  return /^[\d.,\s]+$/.test(text)
    ? 'Check the commas, points and spaces. Write it like 1,200.50.'
    : 'Use numbers only, like 12.50.';
}

/** The amount in a field, or null while it is blank or not yet an amount. */
export function penceIn(typed: string): Pence | null {
  const parsed = parseMoney(typed);
  return parsed.ok ? parsed.pence : null;
}

/** "£1,200.50", or "−£227.66" with a true minus sign. */
export function formatPence(pence: Pence): string {
  const digits = String(Math.abs(pence)).padStart(3, '0');
  const pounds = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${pence < 0 ? '−' : ''}£${pounds}.${digits.slice(-2)}`;
}

/** "£2,000" for whole pounds, otherwise the same as `formatPence`. */
export function formatPounds(pence: Pence): string {
  return formatPence(pence).replace(/\.00$/, '');
}

/** "about £5.00" when the figure rests on a doubtful price. */
export function formatEstimate(pence: Pence, approximate: boolean): string {
  return `${approximate ? 'about ' : ''}${formatPence(pence)}`;
}

/** An amount as it goes back into a field for editing: "15" or "10.99". */
export function toFieldText(pence: Pence | null): string {
  return pence === null ? '' : formatPounds(pence).replace(/[£,]/g, '');
}

export function sum(amounts: readonly Pence[]): Pence {
  return amounts.reduce((total, amount) => total + amount, 0);
}
