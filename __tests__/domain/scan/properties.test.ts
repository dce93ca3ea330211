import fc from 'fast-check';
import { aScan } from '../../../dev/builders';
import { sum } from '../../../src/domain/money';
import {
  monthlyLine,
  monthlySubscriptions,
} from '../../../src/domain/scan/budget';
import { forEveryLine, periodsOf } from '../../../src/domain/scan/lines';
import {
  incomeWorkings,
  outgoingSplit,
  outgoingWorkings,
} from '../../../src/domain/scan/workings';
import { PRICES } from '../../../test/prices';
import { holds } from '../../../test/property';

const amounts = periods =>
  fc.record({ pence: fc.nat(230_000), period: fc.constantFrom(...periods) });

const subscriptions = fc.record({
  catalogId: fc.constantFrom(null, ...PRICES.map(price => price.catalogId)),
  name: fc.string(),
  price: amounts(['week', 'month', 'year']),
  studentPlan: fc.boolean(),
  unused: fc.boolean(),
});

const scans = fc
  .record({
    ...forEveryLine(line => amounts(periodsOf(line))),
    rentIncludesBills: fc.boolean(),
    monthsToLast: fc.integer({ min: 9, max: 12 }),
    subscriptions: fc.array(subscriptions, { maxLength: 30 }),
  })
  .map(details => aScan(details, undefined, PRICES));

const forEveryScan = check => holds(fc.property(scans, check));
const total = lines => sum(lines.map(line => line.monthly));

it('shows lines that add up to the totals', () => {
  forEveryScan(scan => {
    expect(total(incomeWorkings(scan))).toBe(scan.totalIncome);
    expect(total(outgoingWorkings(scan))).toBe(scan.totalOut);
  });
});

it('charts all of the outgoings', () => {
  forEveryScan(scan => {
    expect(total(outgoingSplit(scan))).toBe(scan.totalOut);
  });
});

it('keeps money in whole pence', () => {
  forEveryScan(({ totalIncome, totalOut, shortfall, totalSaving, leaks }) => {
    const figures = [
      totalIncome,
      totalOut,
      shortfall,
      totalSaving,
      ...leaks.map(leak => leak.monthlySaving),
    ];
    expect(figures.filter(figure => !Number.isInteger(figure))).toEqual([]);
  });
});

it('never saves more than is spent on food and subscriptions', () => {
  forEveryScan(scan => {
    expect(scan.totalSaving).toBeLessThanOrEqual(
      monthlyLine(scan, 'food') + monthlySubscriptions(scan),
    );
  });
});
