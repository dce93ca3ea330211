import { act, screen } from '@testing-library/react-native';
import { aScan, monthly } from '../../../dev/builders';
import { createPhone } from '../../../dev/standIns/phone';
import { renderApp } from '../../../test/renderApp';
import { tap, type } from '../../../test/user';

const scans = [aScan({ job: monthly(4_000) })];
const ALERTS_ON = { scans, settings: { alertsEnabled: true } };

async function openSettings(data, phone) {
  const app = await renderApp({ data, phone });
  await tap('Settings');
  return {
    ...app,
    alertTimes: () =>
      app.phone.state().pending.map(({ fireAt }) => new Date(fireAt)),
  };
}

it('neither asks for permission nor warns until alerts are turned on', async () => {
  const { phone } = await openSettings(
    { scans },
    createPhone({ askedToNotify: false }),
  );
  expect(phone.state().askedToNotify).toBe(false);
  expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
});

it('schedules the alert when turned on', async () => {
  const app = await openSettings(
    { scans },
    createPhone({ askedToNotify: false }),
  );
  await tap('Budget alerts', 'switch');
  expect(app.alertTimes()).toEqual([new Date('2027-01-28T18:00')]);
});

it('cancels the alert when turned off', async () => {
  const app = await openSettings(ALERTS_ON);
  await tap('Budget alerts', 'switch');
  expect(app.alertTimes()).toEqual([]);
});

it.each([
  [/Alert day/, '7', '2027-01-24T18:00'],
  [/Month start day/, '15', '2027-01-11T18:00'],
])('moves the alert when %s becomes %s', async (setting, choice, time) => {
  const app = await openSettings(ALERTS_ON);
  await tap(setting);
  await tap(choice, 'radio');
  expect(app.alertTimes()).toEqual([new Date(time)]);
});

it('drops the alert when the threshold is lowered to the balance', async () => {
  const app = await openSettings(ALERTS_ON);
  await type('Low-balance threshold', '£40');
  await tap('Save');
  expect(app.alertTimes()).toEqual([]);
});

it('notices on return that permission was withdrawn', async () => {
  const app = await openSettings(ALERTS_ON);
  app.phone.allowNotifications(false);
  await app.comeBack();
  expect(
    screen.getByRole('switch', { name: 'Budget alerts' }),
  ).not.toBeChecked();
});

it("links a refusal to the phone's settings", async () => {
  const { phone } = await openSettings(
    {},
    createPhone({ allowsNotifications: false }),
  );
  await tap('Budget alerts', 'switch');
  await tap('Open phone settings');
  expect(phone.state().opened).toEqual(['system settings']);
});

it("shows the warning on Home once this month's alert time has passed", async () => {
  const app = await renderApp({ data: ALERTS_ON, now: '2027-01-28T17:59' });
  expect(screen.queryByText(/nearly over/)).toBeNull();
  await app.comeBack('2027-01-28T18:01');
  expect(screen.getByText(/nearly over.*£40\.00 left/)).toBeVisible();
});

it('opens the result when the alert is tapped', async () => {
  const { phone } = await renderApp({ data: ALERTS_ON });
  act(() => phone.tapNotification(phone.state().pending[0].target));
  expect(screen.getByText('How we worked this out')).toBeVisible();
});
