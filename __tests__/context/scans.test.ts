import { aBudget, aScan, monthly } from '../../dev/builders';
import {
  changeSubscription,
  deleteScan,
  saveScan,
} from '../../src/context/scansSlice';
import { markSwitched } from '../../src/domain/scan/subscription';
import { paying, PRICES } from '../../test/prices';
import { startStore } from '../../test/store';

/** £48.01 left over, just under the £50 threshold. */
const LOW_SCAN = aScan(
  { job: monthly(6_000), subscriptions: [paying('Tunes', 1_199)] },
  undefined,
  PRICES,
);
const ALERTING = {
  catalogue: { subscriptionPrices: PRICES },
  data: { scans: [LOW_SCAN], settings: { alertsEnabled: true } },
};

it('loads only the latest six scans at start-up', async () => {
  const scans = [8, 7, 6, 5, 4, 3, 2, 1].map(day =>
    aScan({}, new Date(2027, 0, day)),
  );
  const app = await startStore({ data: { scans } });
  expect(app.state().scans).toEqual(scans.slice(0, 6));
});

it.each([
  ['a better scan', saveScan(aBudget({ job: monthly(90_000) }))],
  [
    '"Mark switched"',
    changeSubscription(0, each => markSwitched(each, PRICES)),
  ],
  ['deleting the only scan', deleteScan(LOW_SCAN.id)],
])('drops the alert after %s', async (_, change) => {
  const app = await startStore(ALERTING);
  expect(app.phone.state().pending).toHaveLength(1);
  await app.run(change);
  expect(app.phone.state().pending).toEqual([]);
});

it('schedules a pending alert again at launch, in case its alarm was lost', async () => {
  const { phone, storage } = await startStore(ALERTING);
  const schedule = jest.spyOn(phone.services.notifier, 'schedule');
  await startStore({ phone, storage });
  expect(schedule).toHaveBeenCalledTimes(1);
});

it('changes an alert by overwriting it, never by cancelling first', async () => {
  const app = await startStore(ALERTING);
  const cancel = jest.spyOn(app.phone.services.notifier, 'cancel');
  await app.run(saveScan(aBudget({ rent: monthly(100) })));
  expect(app.phone.state().pending[0].body).toMatch(/£1\.00 short/);
  expect(cancel).not.toHaveBeenCalled();
});

it.each([
  ['replaces a scan from today', '2027-01-04T18:00', 1],
  ['keeps a scan from an earlier day', '2027-01-05T09:00', 2],
])('completing a budget %s', async (_, now, count) => {
  const app = await startStore({ now, data: { scans: [LOW_SCAN] } });
  await app.run(saveScan(aBudget(), { completing: true }));
  expect((await app.stored()).scans).toHaveLength(count);
});
