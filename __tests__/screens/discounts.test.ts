import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { openTab, tap, type } from '../../test/user';

let app;
beforeEach(async () => {
  app = await renderApp({ data: {} });
  await openTab('Discounts');
});

it('filters by category', async () => {
  await tap('Music', 'checkbox');
  expect(screen.getByText('Spotify Premium Student')).toBeOnTheScreen();
  expect(screen.queryByText(/Railcard/)).toBeNull();
});

it('keeps a starred discount in the saved list', async () => {
  await tap('Save Spotify Premium Student', 'checkbox');
  await app.restart();
  await openTab('Discounts');
  await tap('Saved', 'checkbox');
  expect(screen.getByLabelText(/^Save /)).toHaveAccessibleName(
    'Save Spotify Premium Student',
  );
});

it('forgets a discount when its star is tapped again', async () => {
  await tap('Save Spotify Premium Student', 'checkbox');
  await tap('Save Spotify Premium Student', 'checkbox');
  expect((await app.stored()).savedDiscounts).toEqual([]);
});

it('says when a search finds nothing', async () => {
  await type('Search discounts', 'zeppelin');
  expect(screen.getByText('No discounts found')).toBeOnTheScreen();
});

it('says when a chip is hiding results', async () => {
  await tap('Food', 'checkbox');
  await type('Search discounts', 'spotify');
  expect(
    screen.getByText('Your filters are hiding 1 result.'),
  ).toBeOnTheScreen();
});

it('opens the offer from its detail', async () => {
  await tap(/^Spotify Premium Student/);
  await tap('Open offer');
  expect(app.phone.state().opened).toEqual([
    'https://www.spotify.com/uk/student/',
  ]);
});
