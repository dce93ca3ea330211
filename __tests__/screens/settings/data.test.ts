import { screen } from '@testing-library/react-native';
import {
  anApplication,
  aProfile,
  aScan,
  aSubscription,
  monthly,
} from '../../../dev/builders';
import { EVERYTHING } from '../../../test/everything';
import { renderApp } from '../../../test/renderApp';
import { button, openTab, tap } from '../../../test/user';

async function openSettings(data = EVERYTHING) {
  const app = await renderApp({ data });
  await tap('Settings');
  return app;
}

it('exports every stored field, including scans that start-up did not load', async () => {
  const olderScans = [7, 6, 5, 4, 3, 2, 1].map(day =>
    aScan({}, new Date(2026, 11, day)),
  );
  const app = await openSettings({
    ...EVERYTHING,
    scans: [...EVERYTHING.scans, ...olderScans],
  });
  await tap(/Export data/);

  const [file] = app.phone.state().sharedFiles;
  expect(JSON.parse(file.contents)).toEqual({
    format: 'termpenny-export',
    formatVersion: 1,
    exportedAt: '2027-01-08T12:00:00.000Z',
    ...(await app.stored()),
  });
});

it('says so when the export fails', async () => {
  const { phone } = await openSettings();
  jest
    .spyOn(phone.services.sharing, 'shareFiles')
    .mockRejectedValue(new Error('no room'));
  await tap(/Export data/);
  expect(screen.getByText(/couldn't export your data/)).toBeOnTheScreen();
});

it('clears exported files at the next launch', async () => {
  const app = await openSettings();
  await tap(/Export data/);
  await app.restart();
  expect(app.phone.state().sharedFiles).toEqual([]);
});

it('deletes exported files and notifications along with the data', async () => {
  const { phone } = await openSettings();
  await tap(/Export data/);
  expect(phone.state().pending).toHaveLength(2);
  await tap(/Delete all data/);
  await tap('Delete everything');
  expect(phone.state()).toMatchObject({ pending: [], sharedFiles: [] });
});

it('has the phone remove delivered notifications too', async () => {
  const { phone } = await openSettings();
  const cancelAll = jest.spyOn(phone.services.notifier, 'cancelAll');
  await tap(/Delete all data/);
  await tap('Delete everything');
  expect(cancelAll).toHaveBeenCalled();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const app = await openSettings();
  const before = await app.stored();
  await tap(/Delete all data/);
  await tap('Cancel');
  expect(await app.stored()).toEqual(before);
});

it("gives the catalogue's date in About", async () => {
  await renderApp({ data: {}, catalogue: { compiledOn: '2027-03-02' } });
  await tap('Settings');
  await tap('About Termpenny');
  expect(screen.getByText(/2 Mar 2027/)).toBeVisible();
});

describe('after a catalogue update has removed their rows', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      catalogue: { version: 99 },
      data: {
        profile: aProfile({
          universityId: 'gone',
          universityName: 'Closed College',
        }),
        scans: [
          aScan({
            subscriptions: [
              aSubscription('Old Radio', monthly(500), { catalogId: 'gone' }),
            ],
          }),
        ],
        applications: [
          anApplication({ bursaryId: 'gone', name: 'Ended Fund' }),
        ],
        savedDiscounts: [{ id: 'gone', title: 'Ended Offer' }],
      },
    });
  });

  it('the new version is recorded', async () => {
    expect((await app.stored()).settings.catalogueVersion).toBe(99);
  });

  it('the profile keeps its university', async () => {
    await tap('Settings');
    await tap(/Edit profile/);
    expect(button('University: Closed College')).toBeVisible();
  });

  it('a subscription keeps its name', async () => {
    await tap('See full result');
    await tap('Fix subscriptions');
    expect(screen.getByRole('heading', { name: 'Old Radio' })).toBeVisible();
  });

  it('an application still opens', async () => {
    await tap(/^Ended Fund/);
    expect(screen.getByRole('heading', { name: 'Ended Fund' })).toBeVisible();
  });

  it('a saved discount still opens', async () => {
    await openTab('Discounts');
    await tap('Saved', 'checkbox');
    await tap(/^Ended Offer/);
    expect(screen.getByRole('heading', { name: 'Ended Offer' })).toBeVisible();
  });
});
