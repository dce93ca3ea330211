import dayjs from 'dayjs';
import type { Application } from '../src/domain/applications/application';
import { USUAL_EVIDENCE } from '../src/domain/applications/tracking';
import {
  addDays,
  toCalendarDate,
  type CalendarDate,
} from '../src/domain/calendar';
import { FLAGS } from '../src/domain/profile';
import { MAX_SUBSCRIPTIONS } from '../src/domain/scan/checks';
import { forEveryLine } from '../src/domain/scan/lines';
import type { Scan } from '../src/domain/scan/scan';
import {
  anApplication,
  aProfile,
  aScan,
  aSubscription,
  monthly,
  termly,
  weekly,
  yearly,
  type BudgetDetails,
} from './builders';
import type { Seed } from './seed';

const settings = { onboarded: true };

/** A scan a month, newest first, with a different wage each time. */
function monthlyScans(
  now: Date,
  budget: BudgetDetails,
  wages: number[],
): Scan[] {
  return wages.map((wage, monthsAgo) =>
    aScan(
      { ...budget, job: monthly(wage) },
      dayjs(now).subtract(monthsAgo, 'month').toDate(),
    ),
  );
}

const HALLS_BUDGET: BudgetDetails = {
  loan: termly(361_000),
  rent: weekly(17_500),
  rentIncludesBills: true,
  food: weekly(4_500),
  travel: weekly(2_000),
  phone: monthly(1_500),
  subscriptions: [
    aSubscription('Spotify Premium', monthly(1_299)),
    aSubscription('Amazon Prime', yearly(9_500)),
  ],
};

const LONG_NAME =
  'The Society for Extraordinarily Long Names and Their Preservation, Branch ';

const LARGEST_BUDGET: BudgetDetails = {
  ...forEveryLine(() => monthly(1_000_000)),
  subscriptions: Array.from({ length: MAX_SUBSCRIPTIONS }, (_, index) =>
    aSubscription(LONG_NAME + (index + 1), monthly(1_000_000)),
  ),
};

function day(now: Date, daysAhead: number): CalendarDate {
  return addDays(toCalendarDate(now), daysAhead);
}

function applications(now: Date): Application[] {
  const started = { status: 'planned', on: day(now, -50) } as const;
  return [
    anApplication({
      name: 'Sample Book Grant',
      deadline: day(now, 3),
      remindOn: day(now, 1),
      evidence: USUAL_EVIDENCE.map((label, index) => ({
        label,
        ready: index < 2,
        suggested: true,
      })),
    }),
    anApplication({
      name: 'Sample Hardship Fund',
      requested: 60_000,
      appliedOn: day(now, -35),
      history: [started, { status: 'awaiting', on: day(now, -35) }],
    }),
    anApplication({
      name: 'Sample Travel Award',
      awarded: 25_000,
      history: [started, { status: 'awarded', on: day(now, -20) }],
    }),
    anApplication({
      name: 'Sample Laptop Fund',
      history: [started, { status: 'rejected', on: day(now, -2) }],
    }),
  ];
}

export const SAMPLE_STUDENTS: Record<string, (now: Date) => Seed> = {
  'First-year in halls': now => ({
    settings,
    profile: aProfile({ universityId: 'manchester', homeNation: 'england' }),
    scans: monthlyScans(now, HALLS_BUDGET, [0, 9_000, 26_000, 21_000]),
  }),
  'Care-experienced, in Scotland': now => ({
    settings: { ...settings, alertsEnabled: true },
    profile: aProfile({
      universityId: 'glasgow',
      year: 2,
      homeNation: 'scotland',
      flags: ['careLeaver'],
    }),
    scans: monthlyScans(
      now,
      {
        grant: monthly(75_000),
        rent: monthly(59_000),
        bills: monthly(13_500),
        food: weekly(5_000),
      },
      [12_000, 20_000],
    ),
    applications: applications(now),
  }),
  'Parent in Belfast': now => ({
    settings,
    profile: aProfile({
      universityId: 'ulster',
      year: 3,
      homeNation: 'northern_ireland',
      flags: ['parent', 'mature'],
    }),
    scans: monthlyScans(
      now,
      {
        loan: termly(270_000),
        rent: monthly(65_000),
        food: weekly(9_000),
        childcare: weekly(8_000),
      },
      [60_000],
    ),
    spendingPlan: {
      available: 1_100,
      billsDue: 0,
      enteredOn: day(now, 0),
      nextPaymentOn: day(now, 10),
    },
  }),
  "International master's": now => ({
    settings,
    profile: aProfile({
      universityId: 'cranfield',
      level: 'postgraduate_taught',
      feeStatus: 'international',
    }),
    scans: monthlyScans(
      now,
      {
        family: yearly(1_200_000),
        rent: monthly(72_000),
        rentIncludesBills: true,
        food: monthly(28_000),
      },
      [0],
    ),
  }),
  'Every limit at once': now => ({
    settings,
    profile: aProfile({ universityId: 'royal-central', flags: [...FLAGS] }),
    scans: monthlyScans(
      now,
      LARGEST_BUDGET,
      [1_000_000, 0, 500_000, 0, 1_000_000, 0, 0, 0],
    ),
    applications: [
      ...applications(now),
      anApplication({
        name: LONG_NAME.repeat(2).slice(0, 120),
        provider: LONG_NAME,
        requested: 10_000_000,
      }),
    ],
  }),
};
