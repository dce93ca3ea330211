import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { anApplication } from '../../../dev/builders';
import { renderApp } from '../../../test/renderApp';
import { openTracker } from '../../../test/tracking';
import { button, row, settle, tab, tap, type } from '../../../test/user';

async function swipe(translationX) {
  const steps = [State.BEGAN, State.ACTIVE, State.END].map(state => ({
    state,
    translationX,
  }));
  act(() => fireGestureHandler(getByGestureTestId('swipe-to-delete'), steps));
  await settle();
}

it('links to Bursaries when it is empty', async () => {
  await openTracker([]);
  await tap('See bursaries');
  expect(tab('Bursaries')).toBeSelected();
});

it('moves an application on in one tap', async () => {
  const app = await openTracker([anApplication()]);
  await tap('Mark as applied');
  expect(await app.application()).toMatchObject({
    status: 'applied',
    appliedOn: '2027-01-08',
  });
});

it('says when a decision is expected, then that it is time to chase', async () => {
  const app = await openTracker(
    [anApplication({ history: [{ status: 'awaiting', on: '2027-01-07' }] })],
    { now: '2027-02-04T23:00' },
  );
  expect(screen.getByText('Decision expected around 4 Feb')).toBeOnTheScreen();
  await app.comeBack('2027-02-05T08:00');
  expect(screen.getByText('Time to chase')).toBeOnTheScreen();
});

it('totals what is undecided and what is awarded', async () => {
  await openTracker([
    anApplication({ name: 'A', status: 'awaiting', requested: 30_000 }),
    anApplication({
      name: 'B',
      status: 'awarded',
      requested: 50_000,
      awarded: 20_000,
    }),
    anApplication({ name: 'C', status: 'rejected', requested: 70_000 }),
  ]);
  expect(row('Requested, undecided')).toHaveTextContent(/£300\.00/);
  expect(row('Awarded so far')).toHaveTextContent(/£200\.00/);
});

it('deletes on a swipe, after a confirmation', async () => {
  const app = await openTracker([anApplication()]);
  await swipe(-120);
  expect(await app.application()).toBeDefined();
  await tap('Delete');
  expect(await app.application()).toBeUndefined();
});

it('ignores a short swipe', async () => {
  await openTracker([anApplication()]);
  await swipe(-30);
  expect(screen.queryByText('Delete this application?')).toBeNull();
});

describe('on Home', () => {
  beforeEach(() =>
    renderApp({
      data: {
        applications: [
          anApplication({ name: 'Slow' }),
          anApplication({ name: 'Soon', deadline: '2027-01-11' }),
          anApplication({ name: 'Over', status: 'rejected' }),
        ],
      },
    }),
  );

  it('counts the applications by status', () => {
    expect(screen.getByText('2 planned, 1 rejected')).toBeVisible();
  });

  it('shows the most urgent step', () => {
    expect(button(/^Soon/)).toHaveTextContent(/Due in 3 days/);
  });
});

describe('adding a fund of your own', () => {
  async function addFund(link) {
    const app = await openTracker([]);
    await tap('Add a fund of your own');
    await type('Fund name', ' Parish Trust ');
    await type('Provider', 'The parish');
    await type('Web link (optional)', link);
    await tap('Track application');
    return app;
  }

  it('stores it with a link that will open', async () => {
    const app = await addFund('example.org/trust');
    expect(await app.application()).toMatchObject({
      name: 'Parish Trust',
      provider: 'The parish',
      url: 'https://example.org/trust',
    });
  });

  it('refuses a link that is not a web address', async () => {
    await addFund('tel:0123');
    expect(screen.getByRole('alert')).toHaveTextContent(/web address/);
  });
});
