import type { Application } from '../domain/applications/application';
import type { SavedDiscount } from '../domain/discounts';
import type { Profile } from '../domain/profile';
import type { Scan } from '../domain/scan/scan';
import type { Settings } from '../domain/settings';
import type { SpendingPlan } from '../domain/spendingPlan';

export interface StoredData {
  settings: Settings;
  profile: Profile | null;
  /** Newest first. */
  scans: Scan[];
  spendingPlan: SpendingPlan | null;
  /** Oldest first. */
  applications: Application[];
  savedDiscounts: SavedDiscount[];
}

/** Each write happens whole or not at all. A save replaces the record with the same id. */
export interface Repository {
  /** Everything stored, or with only the newest `scanLimit` scans. */
  read(scanLimit?: number): Promise<StoredData>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
  saveProfile(profile: Profile): Promise<void>;
  saveScan(scan: Scan): Promise<void>;
  deleteScan(id: string): Promise<void>;
  saveSpendingPlan(plan: SpendingPlan): Promise<void>;
  deleteSpendingPlan(): Promise<void>;
  saveApplication(application: Application): Promise<void>;
  deleteApplication(id: string): Promise<void>;
  saveDiscount(discount: SavedDiscount): Promise<void>;
  deleteDiscount(id: string): Promise<void>;
}
