import { formatPence, type Pence } from '../money';

export type Period = 'week' | 'month' | 'term' | 'year';

/** An amount as the student typed it. */
export interface Amount {
  pence: Pence;
  period: Period;
}

export const MONTHS_IN_YEAR = 12;
const WEEKS_IN_YEAR = 52;
const TERMS_IN_YEAR = 3;

/** How many months termly and yearly money can be spread over. */
export const MONTHS_TO_LAST = [9, 10, 11, 12] as const;

export function isSpreadOverMonths(period: Period): boolean {
  return period === 'term' || period === 'year';
}

/** Rounds half up. Totals add these rounded figures, so they agree to the penny. */
export function toMonthly(
  { pence, period }: Amount,
  monthsToLast: number = MONTHS_IN_YEAR,
): Pence {
  switch (period) {
    case 'week':
      return Math.round((pence * WEEKS_IN_YEAR) / MONTHS_IN_YEAR);
    case 'month':
      return pence;
    case 'term':
      return Math.round((pence * TERMS_IN_YEAR) / monthsToLast);
    case 'year':
      return Math.round(pence / monthsToLast);
  }
}

export function toWeekly(monthly: Pence): Pence {
  return Math.round((monthly * MONTHS_IN_YEAR) / WEEKS_IN_YEAR);
}

/** "£50.00 a week" */
export function formatAmount({ pence, period }: Amount): string {
  return `${formatPence(pence)} a ${period}`;
}

/** The sum behind a monthly figure: "£50.00 a week × 52 ÷ 12". */
export function formatWorking(
  amount: Amount,
  monthsToLast: number = MONTHS_IN_YEAR,
): string {
  const steps: Record<Period, string> = {
    week: ` × ${WEEKS_IN_YEAR} ÷ ${MONTHS_IN_YEAR}`,
    month: '',
    term: ` × ${TERMS_IN_YEAR} ÷ ${monthsToLast}`,
    year: ` ÷ ${monthsToLast}`,
  };
  return formatAmount(amount) + steps[amount.period];
}
