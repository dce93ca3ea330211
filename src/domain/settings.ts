import type { Pence } from './money';

export interface Settings {
  onboarded: boolean;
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
