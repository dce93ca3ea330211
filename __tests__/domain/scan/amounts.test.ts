import { termly, weekly, yearly } from '../../../dev/builders';
import { toMonthly } from '../../../src/domain/scan/amount';
import {
  checkAmount,
  checkSubscriptionName,
} from '../../../src/domain/scan/checks';
import {
  blankDraft,
  newSubscriptionDraft,
  toBudget,
} from '../../../src/domain/scan/draft';
import { PRICES } from '../../../test/prices';

it.each([
  [yearly(4_758), 12, 397],
  [weekly(5_000), 12, 21_667],
  [weekly(5_000), 9, 21_667],
  [termly(361_000), 9, 120_333],
  [yearly(1_083_000), 10, 108_300],
])('makes %j over %d months %d pence a month', (amount, months, pence) => {
  expect(toMonthly(amount, months)).toBe(pence);
});

it.each([
  ['10,830', 'year'],
  ['2,307.69', 'week'],
  ['10000', 'month'],
])('accepts £%s a %s', (text, period) => {
  expect(checkAmount({ text, period })).toBe(true);
});

it.each([
  ['2,307.70', 'week'],
  ['10000.01', 'month'],
])('refuses £%s a %s', (text, period) => {
  expect(checkAmount({ text, period })).toMatch(/£10,000 a month/);
});

it('counts a blank amount as 0', () => {
  expect(toBudget(blankDraft(), PRICES).lines.rent.pence).toBe(0);
});

it('limits a name to 80 characters', () => {
  expect(checkSubscriptionName('x'.repeat(80))).toBe(true);
  expect(checkSubscriptionName('x'.repeat(81))).toMatch(
    /80 characters at most/,
  );
});

it('knows a catalogue service however its name is typed', () => {
  const subscriptions = [{ ...newSubscriptionDraft(), name: ' TUNES ' }];
  expect(
    toBudget({ ...blankDraft(), subscriptions }, PRICES).subscriptions[0]
      .catalogId,
  ).toBe('Tunes');
});
