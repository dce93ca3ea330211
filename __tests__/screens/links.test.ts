import { screen, within } from '@testing-library/react-native';
import { createPhone } from '../../dev/standIns/phone';
import { renderApp } from '../../test/renderApp';
import { card, openTab, press } from '../../test/user';

const STEPCHANGE = 'https://www.stepchange.org/';

const openWebsite = title => press(within(card(title)).getByText('Website'));

let app;
beforeEach(async () => {
  app = await renderApp({ data: {}, phone: createPhone({ online: false }) });
  await openTab('Emergency');
});

it('opens only the last link on reconnecting', async () => {
  await openWebsite('National Debtline');
  await openWebsite('StepChange');
  await app.setOnline(true);
  expect(app.phone.state().opened).toEqual([STEPCHANGE]);
});

it('opens it only once', async () => {
  await openWebsite('StepChange');
  await app.setOnline(true);
  await app.setOnline(false);
  await app.setOnline(true);
  expect(app.phone.state().opened).toEqual([STEPCHANGE]);
});

it('forgets the link once the student leaves the screen', async () => {
  await openWebsite('StepChange');
  await openTab('Home');
  await openTab('Emergency');
  await app.setOnline(true);
  expect(app.phone.state().opened).toEqual([]);
});

it('waits until the app is in front again', async () => {
  await openWebsite('StepChange');
  await app.leave();
  await app.setOnline(true);
  expect(app.phone.state().opened).toEqual([]);
  await app.comeBack();
  expect(app.phone.state().opened).toEqual([STEPCHANGE]);
});

it('gives the same message when the phone refuses the link', async () => {
  await app.setOnline(true);
  jest.spyOn(app.phone.services.links, 'open').mockResolvedValue(false);
  await openWebsite('StepChange');
  expect(screen.getByText(/link will open when connected/)).toBeOnTheScreen();
});
