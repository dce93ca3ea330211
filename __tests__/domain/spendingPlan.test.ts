import { allowanceOf } from '../../src/domain/spendingPlan';

const THREE_DAYS = { enteredOn: '2027-01-08', nextPaymentOn: '2027-01-11' };

it('rounds the daily amount down', () => {
  expect(
    allowanceOf({ ...THREE_DAYS, available: 2_000, billsDue: 0 }).perDay,
  ).toBe(666);
});

it('sets the bills aside first', () => {
  expect(
    allowanceOf({ ...THREE_DAYS, available: 2_000, billsDue: 500 }).perDay,
  ).toBe(500);
});

it('finds nothing missing when the bills take exactly everything', () => {
  expect(allowanceOf({ ...THREE_DAYS, available: 500, billsDue: 500 })).toEqual(
    { kind: 'daily', perDay: 0, days: 3 },
  );
});
