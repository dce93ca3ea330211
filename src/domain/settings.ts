import type { Pence } from './money';
import { checkRequiredMoney, type Verdict } from './validation';

/** The last day that every month has. */
export const LAST_MONTH_START_DAY = 28;
export const MAX_ALERT_OFFSET_DAYS = 7;
const MAX_ALERT_THRESHOLD: Pence = 1_000_000;

export interface Settings {
  onboarded: boolean;
  /** Tells the reader of an export which catalogue its ids refer to. */
  catalogueVersion: number | null;
  monthStartDay: number;
  alertsEnabled: boolean;
  /** How many days before the month ends the alert is sent. */
  alertOffsetDays: number;
  /** The alert is sent only when the month's balance is below this. */
  alertThreshold: Pence;
}

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  catalogueVersion: null,
  monthStartDay: 1,
  alertsEnabled: false,
  alertOffsetDays: 3,
  alertThreshold: 5_000,
};

export function checkAlertThreshold(typed: string): Verdict {
  return checkRequiredMoney(typed, MAX_ALERT_THRESHOLD);
}
