import initSqlJs from 'sql.js';
import { aProfile, aScan, monthly } from '../../dev/builders';
import { seed } from '../../dev/seed';
import { memoryFile } from '../../dev/standIns/databaseFile';
import { asSqlDatabase } from '../../dev/standIns/sqlJsStorage';
import { openRepository } from '../../src/storage/sqlite/openRepository';
import { EVERYTHING } from '../../test/everything';
import { runSql, sqlStorage } from '../../test/sqlStorage';

const [SCAN] = EVERYTHING.scans;
const [APPLICATION] = EVERYTHING.applications;

const open = async file => (await sqlStorage(file)).open();

it("deletes a scan's subscriptions and leaks with it", async () => {
  const file = memoryFile();
  const repository = await open(file);
  await seed(repository, EVERYTHING);
  await repository.deleteScan(SCAN.id);
  expect(
    await runSql(
      file,
      'SELECT scanId FROM subscriptions UNION SELECT scanId FROM leaks',
    ),
  ).toEqual([]);
});

it('leaves no trace of a deleted note in the file', async () => {
  // One connection throughout, as on a phone.
  const db = new (await initSqlJs()).Database();
  const repository = await openRepository(asSqlDatabase(db));
  await repository.saveApplication({ ...APPLICATION, notes: 'A private note' });
  await repository.deleteApplication(APPLICATION.id);
  expect(Buffer.from(db.export()).includes('A private note')).toBe(false);
});

it('refuses a file that is damaged where start-up does not read', async () => {
  const file = memoryFile();
  await seed(await open(file), EVERYTHING);
  const [[page]] = await runSql(
    file,
    "SELECT rootpage FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'applications'",
  );
  file.write(file.read().fill(0, (page - 1) * 4_096, page * 4_096));
  await expect(open(file)).rejects.toThrow(/damaged|malformed/);
});

it('leaves the file as it was when a migration fails', async () => {
  const file = memoryFile();
  await runSql(file, 'CREATE TABLE savedDiscounts (clash)');
  await expect(open(file)).rejects.toThrow(/already exists/);
  expect(await runSql(file, 'SELECT name FROM sqlite_schema')).toEqual([
    ['savedDiscounts'],
  ]);
});

// RAISE(FAIL) keeps what the statement has done so far, so only the transaction can undo it.
it.each([
  [
    'settings',
    "UPDATE ON settings WHEN NEW.key = 'alertThreshold'",
    each => each.saveSettings({ monthStartDay: 2, alertThreshold: 1 }),
  ],
  ['a profile', 'INSERT ON profile', each => each.saveProfile(aProfile())],
  [
    'a new scan',
    'INSERT ON leaks',
    each =>
      each.saveScan(aScan({ food: monthly(40_000) }, new Date(2027, 5, 1))),
  ],
  [
    'a changed scan',
    'INSERT ON leaks',
    each => each.saveScan({ ...SCAN, totalOut: 1, subscriptions: [] }),
  ],
  ['a deleted scan', 'DELETE ON scans', each => each.deleteScan(SCAN.id)],
  [
    'a spending plan',
    'INSERT ON spendingPlan',
    each => each.saveSpendingPlan({ ...EVERYTHING.spendingPlan, available: 1 }),
  ],
  [
    'a deleted spending plan',
    'DELETE ON spendingPlan',
    each => each.deleteSpendingPlan(),
  ],
  [
    'an application',
    'UPDATE ON applications',
    each => each.saveApplication({ ...APPLICATION, notes: '' }),
  ],
  [
    'a deleted application',
    'DELETE ON applications',
    each => each.deleteApplication(APPLICATION.id),
  ],
  [
    'a saved discount',
    'INSERT ON savedDiscounts',
    each => each.saveDiscount({ id: 'new', title: 'New' }),
  ],
  [
    'an unsaved discount',
    'DELETE ON savedDiscounts',
    each => each.deleteDiscount(EVERYTHING.savedDiscounts[0].id),
  ],
])(
  'keeps the earlier data whole when writing %s fails part-way',
  async (_, lastStep, write) => {
    const file = memoryFile();
    await seed(await open(file), EVERYTHING);
    await runSql(
      file,
      `CREATE TRIGGER sabotage AFTER ${lastStep} BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
    );
    const repository = await open(file);

    await expect(write(repository)).rejects.toThrow('disk full');
    expect(await repository.read()).toEqual(EVERYTHING);
  },
);
