import dayjs from 'dayjs';
import type { Scan } from '../src/domain/scan/scan';
import {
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

export const SAMPLE_STUDENTS: Record<string, (now: Date) => Seed> = {
  'First-year in halls': now => ({
    settings,
    profile: aProfile({ universityId: 'manchester', homeNation: 'england' }),
    scans: monthlyScans(now, HALLS_BUDGET, [0, 9_000, 26_000, 21_000]),
  }),
};
