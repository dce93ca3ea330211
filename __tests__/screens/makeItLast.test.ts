import { screen } from '@testing-library/react-native';
import { aScan } from '../../dev/builders';
import { renderApp } from '../../test/renderApp';
import { TYPICAL_BUDGET } from '../../test/scanning';
import { button, pickDate, row, tap, type } from '../../test/user';

async function enterPlan(available, billsDue, date = '2027-01-18') {
  const app = await renderApp({
    now: '2027-01-08T21:00',
    data: { scans: [aScan(TYPICAL_BUDGET)] },
  });
  await tap('Work out my daily amount');
  await type('Money you can spend now', available);
  await type('Bills due before your next payment', billsDue);
  await pickDate('Next payment date', date);
  await tap('Work it out');
  return app;
}

it('gives £1.10 a day for £11 over ten days', async () => {
  await enterPlan('11', '');
  expect(screen.getByText('£1.10 a day')).toBeVisible();
});

it('says how much is missing, with a way to Emergency', async () => {
  await enterPlan('11', '40');
  expect(screen.getByText('£29.00 missing')).toBeVisible();
  expect(button('Get emergency help')).toBeVisible();
});

it('leaves the monthly result alone', async () => {
  await enterPlan('11', '40');
  expect(row('Monthly surplus')).toHaveTextContent(/£72\.34/);
});

it('keeps the same figure on later days, under the date it was entered', async () => {
  const app = await enterPlan('11', '');
  await app.comeBack('2027-01-17T09:00');
  expect(screen.getByText('£1.10 a day')).toBeVisible();
  expect(screen.getByText(/entered on 8 Jan/)).toBeVisible();
});

it('clears itself on the payment date', async () => {
  const app = await enterPlan('11', '');
  await app.comeBack('2027-01-18T00:01');
  expect(screen.queryByText('£1.10 a day')).toBeNull();
  expect((await app.stored()).spendingPlan).toBeNull();
});

it('refuses a payment date of today', async () => {
  await enterPlan('11', '', '2027-01-08');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose a date after today.',
  );
});
