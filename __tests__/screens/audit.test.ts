import { screen } from '@testing-library/react-native';
import { aScan } from '../../dev/builders';
import { paying, PRICES } from '../../test/prices';
import { renderApp } from '../../test/renderApp';
import { goBack, row, tap } from '../../test/user';

async function openAudit(...subscriptions) {
  const app = await renderApp({
    catalogue: { subscriptionPrices: PRICES },
    data: { scans: [aScan({ subscriptions }, undefined, PRICES)] },
  });
  await tap('See full result');
  await tap('Fix subscriptions');
  return app;
}

it('shows the monthly and yearly saving', async () => {
  await openAudit(paying('Tunes', 1_199));
  expect(
    screen.getByText('Switching saves £6.00 a month, or £72.00 a year.'),
  ).toBeVisible();
});

it('says "about" when the student price is doubtful', async () => {
  await openAudit(paying('Paint', 2_624));
  expect(
    screen.getByText(/Switching saves about £10\.00 a month/),
  ).toBeVisible();
});

it('calls a student price of nothing free', async () => {
  await openAudit(paying('Office', 849));
  expect(row('Student price')).toHaveTextContent(/Free/);
});

it('can undo a switch, even after a restart', async () => {
  const app = await openAudit(paying('Tunes', 1_199));
  const before = await app.stored();
  await tap('Mark switched');
  await app.restart();
  await tap('See full result');
  await tap('Fix subscriptions');
  await tap('Undo switch');
  expect(await app.stored()).toEqual(before);
});

it('counts the whole cost of an unused subscription as a leak', async () => {
  await openAudit(paying('Films', 1_399));
  await tap("I don't use this", 'switch');
  await goBack();
  expect(row(/You don't use Films/)).toHaveTextContent(/£13\.99/);
});

it('links to the student plan', async () => {
  const app = await openAudit(paying('Tunes', 1_199));
  await tap('See the student plan');
  expect(app.phone.state().opened).toEqual(['https://example.org/Tunes']);
});
