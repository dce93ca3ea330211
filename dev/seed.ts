import type { Settings } from '../src/domain/settings';
import type { Repository, StoredData } from '../src/storage/repository';

export type Seed = Partial<Omit<StoredData, 'settings'>> & {
  settings?: Partial<Settings>;
};

/** Stores data through the repository, as if a student had entered it. */
export async function seed(repository: Repository, data: Seed): Promise<void> {
  await repository.saveSettings(data.settings ?? {});
  if (data.profile) {
    await repository.saveProfile(data.profile);
  }
  if (data.spendingPlan) {
    await repository.saveSpendingPlan(data.spendingPlan);
  }
  for (const scan of [...(data.scans ?? [])].reverse()) {
    await repository.saveScan(scan);
  }
  for (const application of data.applications ?? []) {
    await repository.saveApplication(application);
  }
  for (const discount of data.savedDiscounts ?? []) {
    await repository.saveDiscount(discount);
  }
}
