import { DEFAULT_SETTINGS } from '../src/domain/settings';

const copy = value => JSON.parse(JSON.stringify(value));

function memoryRepository() {
  let settings = DEFAULT_SETTINGS;
  let profile = null;
  let spendingPlan = null;
  const scans = new Map();
  const applications = new Map();
  const savedDiscounts = new Map();

  const saveIn = table => async record => {
    table.set(record.id, copy(record));
  };
  const deleteIn = table => async id => {
    table.delete(id);
  };

  return {
    read: async scanLimit =>
      copy({
        settings,
        profile,
        scans: [...scans.values()].reverse().slice(0, scanLimit),
        spendingPlan,
        applications: [...applications.values()],
        savedDiscounts: [...savedDiscounts.values()],
      }),
    async saveSettings(changes) {
      settings = { ...settings, ...changes };
    },
    async saveProfile(saved) {
      profile = copy(saved);
    },
    async saveSpendingPlan(saved) {
      spendingPlan = copy(saved);
    },
    async deleteSpendingPlan() {
      spendingPlan = null;
    },
    saveScan: saveIn(scans),
    deleteScan: deleteIn(scans),
    saveApplication: saveIn(applications),
    deleteApplication: deleteIn(applications),
    saveDiscount: saveIn(savedDiscounts),
    deleteDiscount: deleteIn(savedDiscounts),
  };
}

/** Storage with no SQL. Its repository is at hand, so that a test can make a write fail. */
export function memoryStorage() {
  const storage = {
    repository: memoryRepository(),
    open: async () => storage.repository,
    async destroy() {
      storage.repository = memoryRepository();
    },
    rawFiles: async () => [],
  };
  return storage;
}
