import { screen } from '@testing-library/react-native';
import { createPhone } from '../../dev/standIns/phone';
import { EVERYTHING } from '../../test/everything';
import { renderApp } from '../../test/renderApp';
import { button, openTab, press, tap, type } from '../../test/user';

it('9. shows all of Emergency offline, and says that a link must wait', async () => {
  await renderApp({ data: {}, phone: createPhone({ online: false }) });
  await openTab('Emergency');
  for (const name of [
    'Hardship funds',
    'Food banks',
    'Debt advice',
    'Someone to talk to',
  ]) {
    expect(screen.getByRole('heading', { name })).toBeVisible();
  }

  await press(screen.getAllByRole('button', { name: 'Website' })[0]);

  expect(
    screen.getByText("You're offline — link will open when connected."),
  ).toBeOnTheScreen();
});

it('10. turns alerts back off when permission is denied', async () => {
  await renderApp({
    data: {},
    phone: createPhone({ allowsNotifications: false }),
  });
  await tap('Settings');
  await tap('Budget alerts', 'switch');

  expect(
    screen.getByRole('switch', { name: 'Budget alerts' }),
  ).not.toBeChecked();
  expect(screen.getByText(/Notifications are turned off/)).toBeVisible();
});

it('11. deletes all data and returns to onboarding', async () => {
  const app = await renderApp({ data: EVERYTHING });
  await tap('Settings');
  await tap(/Delete all data/);
  await tap('Delete everything');

  expect(screen.getByText('See where you stand')).toBeVisible();
  expect(await app.stored()).toMatchObject({
    profile: null,
    scans: [],
    applications: [],
    savedDiscounts: [],
  });
});

it('12. finds the railcard under travel', async () => {
  await renderApp({ data: {} });
  await openTab('Discounts');
  await type('Search discounts', 'rail');

  expect(button(/^16.25 Railcard/)).toHaveTextContent(/Travel/);
  expect(screen.queryByText(/Spotify/)).toBeNull();
});
