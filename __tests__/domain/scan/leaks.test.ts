import { aBudget, aSubscription, monthly, weekly } from '../../../dev/builders';
import { findLeaks, totalSaving } from '../../../src/domain/scan/leaks';
import { bundledCatalogue } from '../../../src/services/bundledCatalogue';
import { paying, PRICES } from '../../../test/prices';

const savings = (details, prices = PRICES) =>
  findLeaks(aBudget(details), prices).map(leak => [
    leak.kind,
    leak.monthlySaving,
  ]);

const THREE_MUSIC = [
  paying('Beats', 1_099),
  paying('Tunes', 1_199),
  paying('Songs', 999),
];

describe('student plans', () => {
  it('are no leak when the student already pays less', () => {
    expect(savings({ subscriptions: [paying('Tunes', 300)] })).toEqual([]);
  });

  it('are no leak when the student is on one', () => {
    expect(
      savings({
        subscriptions: [paying('Tunes', 1_199, { studentPlan: true })],
      }),
    ).toEqual([]);
  });

  it('save the whole price when they are free', () => {
    expect(savings({ subscriptions: [paying('Office', 849)] })).toEqual([
      ['subscription_non_student', 849],
    ]);
  });
});

describe('duplicates', () => {
  it('make one leak a category, of everything but the dearest', () => {
    const duplicates = savings({ subscriptions: THREE_MUSIC }).filter(
      ([kind]) => kind === 'duplicate_category',
    );
    expect(duplicates).toEqual([['duplicate_category', 2_098]]);
  });

  it('are never found among free-text subscriptions', () => {
    const subscriptions = [
      aSubscription('Choir', monthly(500)),
      aSubscription('Chess', monthly(500)),
    ];
    expect(savings({ subscriptions })).toEqual([]);
  });

  it('do not include Adobe with Microsoft 365', () => {
    const subscriptions = ['Adobe', 'Microsoft 365'].map(name =>
      aSubscription(name, monthly(900), { studentPlan: true }),
    );
    expect(
      savings({ subscriptions }, bundledCatalogue.subscriptionPrices),
    ).toEqual([]);
  });

  it('leave the one in use alone when the other is unused', () => {
    const subscriptions = [
      paying('Tunes', 1_199, { unused: true }),
      paying('Songs', 599),
    ];
    expect(savings({ subscriptions })).toEqual([['unused_flag', 1_199]]);
  });
});

it('counts each subscription once in the total', () => {
  expect(totalSaving(aBudget({ subscriptions: THREE_MUSIC }), PRICES)).toBe(
    2_698,
  );
});

it.each([
  [{ food: weekly(5_769) }, []],
  [{ food: weekly(5_770) }, [['food_high', 3]]],
  [{ bills: monthly(12_000) }, []],
  [{ bills: monthly(12_001) }, [['bills_high', 0]]],
])('takes a threshold as strictly above: %j', (details, expected) => {
  expect(savings(details)).toEqual(expected);
});

it('ignores bills while rent includes them', () => {
  expect(savings({ bills: monthly(20_000), rentIncludesBills: true })).toEqual(
    [],
  );
});

it('calls the food figure a guide for one person', () => {
  const [leak] = findLeaks(aBudget({ food: monthly(30_000) }), PRICES);
  expect(leak.description).toMatch(/£250.*guide for one person/);
});

it('puts the largest saving first', () => {
  const details = {
    food: monthly(30_000),
    bills: monthly(20_000),
    subscriptions: [paying('Tunes', 1_199)],
  };
  expect(savings(details).map(([, saving]) => saving)).toEqual([5_000, 600, 0]);
});
