import { anApplication, aProfile, aScan } from '../../dev/builders';
import { seed } from '../../dev/seed';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { EVERYTHING } from '../../test/everything';
import { memoryStorage } from '../../test/memoryStorage';
import { sqlStorage } from '../../test/sqlStorage';

const NOTHING = {
  settings: DEFAULT_SETTINGS,
  profile: null,
  scans: [],
  spendingPlan: null,
  applications: [],
  savedDiscounts: [],
};

const scanOn = day => aScan({}, new Date(2027, 0, day));

describe.each([
  ['in memory', memoryStorage],
  ['on SQLite', sqlStorage],
])('a repository %s', (_, createStorage) => {
  let storage;
  let repository;

  beforeEach(async () => {
    storage = await createStorage();
    repository = await storage.open();
  });

  it('starts empty, with the default settings', async () => {
    expect(await repository.read()).toEqual(NOTHING);
  });

  it('gives back every field after reopening', async () => {
    await seed(repository, EVERYTHING);
    expect(await (await storage.open()).read()).toEqual(EVERYTHING);
  });

  it('is empty again after being destroyed', async () => {
    await seed(repository, EVERYTHING);
    await storage.destroy();
    expect(await (await storage.open()).read()).toEqual(NOTHING);
  });

  it('changes only the settings it is given', async () => {
    await repository.saveSettings({ monthStartDay: 20, alertOffsetDays: 1 });
    await repository.saveSettings({ alertOffsetDays: 7 });
    expect((await repository.read()).settings).toEqual({
      ...DEFAULT_SETTINGS,
      monthStartDay: 20,
      alertOffsetDays: 7,
    });
  });

  it('holds one profile', async () => {
    await repository.saveProfile(aProfile({ id: 'first' }));
    await repository.saveProfile(aProfile({ id: 'second' }));
    expect((await repository.read()).profile.id).toBe('second');
  });

  it('reads only as many scans as asked for, newest first', async () => {
    await seed(repository, { scans: [scanOn(3), scanOn(2), scanOn(1)] });
    expect((await repository.read(2)).scans).toEqual([scanOn(3), scanOn(2)]);
  });

  it('takes the last scan saved as the newest, whatever the clock said', async () => {
    await repository.saveScan(scanOn(9));
    await repository.saveScan(scanOn(1));
    expect((await repository.read(1)).scans).toEqual([scanOn(1)]);
  });

  it('replaces a scan in its place', async () => {
    const changed = { ...EVERYTHING.scans[0], subscriptions: [], leaks: [] };
    await seed(repository, { scans: [scanOn(9), ...EVERYTHING.scans] });
    await repository.saveScan(changed);
    expect((await repository.read()).scans).toEqual([scanOn(9), changed]);
  });

  it('replaces an application in its place', async () => {
    const [first, second] = [
      anApplication({ name: 'Z' }),
      anApplication({ name: 'A' }),
    ];
    await seed(repository, { applications: [first, second] });
    await repository.saveApplication({ ...first, notes: 'Rang them' });
    expect((await repository.read()).applications).toEqual([
      { ...first, notes: 'Rang them' },
      second,
    ]);
  });

  it.each([
    ['scans', 'deleteScan'],
    ['applications', 'deleteApplication'],
    ['savedDiscounts', 'deleteDiscount'],
  ])('deletes from %s and nothing else', async (kind, method) => {
    await seed(repository, EVERYTHING);
    await repository[method](EVERYTHING[kind][0].id);
    expect(await repository.read()).toEqual({ ...EVERYTHING, [kind]: [] });
  });

  it('deletes the spending plan and nothing else', async () => {
    await seed(repository, EVERYTHING);
    await repository.deleteSpendingPlan();
    expect(await repository.read()).toEqual({
      ...EVERYTHING,
      spendingPlan: null,
    });
  });
});
