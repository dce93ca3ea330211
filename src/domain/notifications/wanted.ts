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

/** Exactly the notifications that should be pending on the phone. */
export function wantedNotifications(
  { scans, applications, settings }: Sources,
  now: Date,
): LocalNotification[] {
  const alert = budgetAlert(scans.at(0), settings, now);
  return [...(alert ? [alert] : []), ...reminders(applications, now)];
}
