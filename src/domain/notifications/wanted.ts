import type { Application } from '../applications/application';
import type { Scan } from '../scan/scan';
import type { Settings } from '../settings';
import { budgetAlert } from './budgetAlert';
import type { LocalNotification } from './notification';
import { reminders } from './reminders';

interface Sources {
  /** Newest first. */
  scans: readonly Scan[];
  applications: readonly Application[];
  settings: Settings;
}

export interface Wanted {
  upcoming: LocalNotification[];
  /** Those upcoming, and any just past their time that the phone may yet deliver. */
  idsToKeep: string[];
}

// Android's inexact alarms can run over an hour late.
const LATENESS_MS = 3 * 60 * 60 * 1000;

/** Exactly the notifications that should be pending on the phone. */
export function wantedNotifications(sources: Sources, now: Date): Wanted {
  const upcoming = dueAfter(sources, now);
  const recent = dueAfter(sources, new Date(now.getTime() - LATENESS_MS));
  return { upcoming, idsToKeep: [...upcoming, ...recent].map(({ id }) => id) };
}

function dueAfter(
  { scans, applications, settings }: Sources,
  now: Date,
): LocalNotification[] {
  const alert = budgetAlert(scans.at(0), settings, now);
  return [...(alert ? [alert] : []), ...reminders(applications, now)];
}
