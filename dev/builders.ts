import type { Application } from '../src/domain/applications/application';
import { universityById } from '../src/domain/catalogue';
import type { Pence } from '../src/domain/money';
import type { Profile } from '../src/domain/profile';
import type { Amount } from '../src/domain/scan/amount';
import type { Budget } from '../src/domain/scan/budget';
import { forEveryLine, type Line } from '../src/domain/scan/lines';
import { createScan, type Scan } from '../src/domain/scan/scan';
import type { Subscription } from '../src/domain/scan/subscription';
import {
  priceByName,
  type SubscriptionPrice,
} from '../src/domain/scan/subscriptionPrices';
import { bundledCatalogue } from '../src/services/bundledCatalogue';

// Whole records from a few details, for sample students, tests and the benchmark.

export const weekly = (pence: Pence): Amount => ({ pence, period: 'week' });
export const monthly = (pence: Pence): Amount => ({ pence, period: 'month' });
export const termly = (pence: Pence): Amount => ({ pence, period: 'term' });
export const yearly = (pence: Pence): Amount => ({ pence, period: 'year' });

const CREATED_AT = '2027-01-04T12:00:00.000Z';

export type BudgetDetails = Partial<
  Record<Line, Amount> & Omit<Budget, 'lines'>
>;

export function aBudget(details: BudgetDetails = {}): Budget {
  return {
    lines: forEveryLine(line => details[line] ?? monthly(0)),
    rentIncludesBills: details.rentIncludesBills ?? false,
    monthsToLast: details.monthsToLast ?? 12,
    subscriptions: details.subscriptions ?? [],
  };
}

export function aSubscription(
  name: string,
  price: Amount,
  details: Partial<Subscription> = {},
): Subscription {
  const catalogId =
    priceByName(bundledCatalogue.subscriptionPrices, name)?.catalogId ?? null;
  return {
    catalogId,
    name,
    price,
    studentPlan: false,
    unused: false,
    priceBeforeSwitch: null,
    ...details,
  };
}

export function aScan(
  details: BudgetDetails = {},
  now: Date = new Date(CREATED_AT),
  prices: SubscriptionPrice[] = bundledCatalogue.subscriptionPrices,
): Scan {
  return createScan(aBudget(details), {
    id: `scan-${now.toISOString()}`,
    now,
    monthStartDay: 1,
    prices,
  });
}

export function aProfile(details: Partial<Profile> = {}): Profile {
  const university = universityById(
    bundledCatalogue,
    details.universityId ?? null,
  );
  return {
    id: 'profile',
    universityId: null,
    universityName: university?.name ?? 'Other',
    year: 1,
    level: 'undergraduate',
    feeStatus: 'home',
    homeNation: null,
    flags: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...details,
  };
}

export function anApplication(details: Partial<Application> = {}): Application {
  const status = details.history?.at(-1)?.status ?? details.status ?? 'planned';
  return {
    id: details.name ?? 'application',
    bursaryId: null,
    name: 'Sample Hardship Fund',
    provider: 'Sample University',
    url: null,
    fundType: 'hardship',
    automatic: false,
    decisionWorkingDays: null,
    status,
    appliedOn: null,
    deadline: null,
    remindOn: null,
    requested: null,
    awarded: null,
    reference: '',
    notes: '',
    evidence: [],
    history: [{ status, on: '2027-01-04' }],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...details,
  };
}
