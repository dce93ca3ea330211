import type { Period } from './amount';

export const INCOME_LINES = [
  'loan',
  'grant',
  'job',
  'family',
  'otherIncome',
] as const;
export const OTHER_COST_LINES = [
  'travel',
  'phone',
  'course',
  'childcare',
  'debt',
  'everythingElse',
] as const;
export const COST_LINES = [
  'rent',
  'bills',
  'food',
  ...OTHER_COST_LINES,
] as const;
export const LINES = [...INCOME_LINES, ...COST_LINES] as const;

export type Line = (typeof LINES)[number];

export const LINE_NAMES: Record<Line, string> = {
  loan: 'Student loan',
  grant: 'Maintenance grant',
  job: 'Job',
  family: 'Family',
  otherIncome: 'Other income',
  rent: 'Rent',
  bills: 'Bills',
  food: 'Food',
  travel: 'Travel',
  phone: 'Phone',
  course: 'Course costs',
  childcare: 'Childcare',
  debt: 'Debt repayments',
  everythingElse: 'Everything else',
};

const TERMLY_LINES: readonly Line[] = [...INCOME_LINES, 'rent'];

export function periodsOf(line: Line): Period[] {
  return TERMLY_LINES.includes(line)
    ? ['week', 'month', 'term', 'year']
    : ['week', 'month'];
}

/** Builds a record with a value for every line. */
export function forEveryLine<Value>(
  valueOf: (line: Line) => Value,
): Record<Line, Value> {
  const entries = LINES.map(line => [line, valueOf(line)]);
  return Object.fromEntries(entries);
}
