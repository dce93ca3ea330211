import { screen } from '@testing-library/react-native';
import { aProfile } from '../../dev/builders';
import { aFund } from '../../test/funds';
import { renderApp } from '../../test/renderApp';
import { openEditor } from '../../test/tracking';
import { choose, goBack, openTab, press, tap } from '../../test/user';

it('6. lists a care-leaver fund only once the profile has that flag', async () => {
  const funds = [
    aFund({ name: 'Open Fund' }),
    aFund({ name: 'Leaving Care Fund', requiredFlags: ['careLeaver'] }),
  ];
  await renderApp({ catalogue: { funds }, data: { profile: aProfile() } });
  await openTab('Bursaries');
  expect(screen.getByText('Open Fund')).toBeOnTheScreen();
  expect(screen.queryByText('Leaving Care Fund')).toBeNull();

  await openTab('Home');
  await tap('Settings');
  await tap(/Edit profile/);
  await tap('Care leaver', 'checkbox');
  await tap('Save profile');
  await goBack();
  await openTab('Bursaries');

  expect(screen.getByText('Leaving Care Fund')).toBeOnTheScreen();
});

describe('7. a tracked application', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      data: { profile: aProfile({ universityId: 'manchester' }) },
    });
    await openTab('Bursaries');
    await press(screen.getAllByText('Likely')[0]);
    await tap('Track application');
  });

  it('appears under "Planned"', async () => {
    await goBack();
    await goBack();
    await tap(/My applications/);

    const [{ name }] = (await app.stored()).applications;
    expect(screen.getByRole('heading', { name: 'Planned' })).toBeOnTheScreen();
    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  it('cannot be awarded without an amount', async () => {
    await choose('Status', 'Awarded');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter the amount awarded/,
    );
    expect((await app.stored()).applications[0].status).toBe('planned');
  });
});

it('8. cancels the reminder of a deleted application', async () => {
  const { phone } = await openEditor({}, { now: '2027-01-08T12:00' });
  await tap('Tomorrow');
  await tap('Save');
  expect(phone.state().pending).toMatchObject([
    { fireAt: Date.parse('2027-01-09T09:00') },
  ]);

  await tap(/^Sample Hardship Fund/);
  await tap('Delete application');
  await tap('Delete');

  expect(phone.state().pending).toEqual([]);
});
