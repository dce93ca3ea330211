import {
  atLocalHour,
  budgetMonth,
  daysBetween,
  daysLeftInMonth,
  toCalendarDate,
} from '../../src/domain/calendar';

it.each([
  [1, 25],
  [28, 21],
  [8, 1],
  [7, 31],
])(
  'on 7 January, a month that starts on day %d has %d days left',
  (startDay, left) => {
    expect(daysLeftInMonth('2027-01-07', startDay)).toBe(left);
  },
);

it('runs a budget month across the new year', () => {
  expect(budgetMonth('2027-01-07', 28)).toEqual({
    start: '2026-12-28',
    end: '2027-01-27',
    days: 31,
  });
});

it('gives a leap February 29 days', () => {
  expect(budgetMonth('2028-02-29', 1).days).toBe(29);
});

it('keeps the local day just after midnight in summer', () => {
  expect(toCalendarDate(new Date('2027-05-31T23:15Z'))).toBe('2027-06-01');
});

it.each([
  ['2027-03-20', '2027-04-01', 12],
  ['2027-10-25', '2027-11-01', 7],
])(
  'counts calendar days from %s to %s across a clock change',
  (from, to, days) => {
    expect(daysBetween(from, to)).toBe(days);
  },
);

it('takes an hour as local time on its own day', () => {
  expect(atLocalHour('2027-03-29', 9).toISOString()).toBe(
    '2027-03-29T08:00:00.000Z',
  );
});
