import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { aScan, aSubscription, monthly } from '../../dev/builders';
import { LIGHT } from '../../src/assets/styles/theme';
import { forEveryLine } from '../../src/domain/scan/lines';
import { renderApp } from '../../test/renderApp';
import { TYPICAL_BUDGET } from '../../test/scanning';
import { row, tap } from '../../test/user';

async function openResult(budget, ...earlierScans) {
  const app = await renderApp({
    data: { scans: [aScan(budget), ...earlierScans] },
  });
  await tap('See full result');
  return app;
}

const SHORT_BUDGET = { ...TYPICAL_BUDGET, loan: monthly(60_000) };

it('gives the shortfall by the week too', async () => {
  await openResult(SHORT_BUDGET);
  expect(screen.getByText('That is £52.54 a week short.')).toBeVisible();
});

it('shows a shortfall in red', async () => {
  await openResult(SHORT_BUDGET);
  expect(screen.getByText('−£227.66')).toHaveStyle({ color: LIGHT.shortfall });
});

it('announces the result', async () => {
  await openResult(SHORT_BUDGET);
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Your result: £227.66 short each month.', {
    queue: true,
  });
});

it('shows break-even as a plain zero', async () => {
  await openResult({ job: monthly(50_000), rent: monthly(50_000) });
  expect(screen.getByText('You break even')).toBeVisible();
  expect(screen.getByText('£0.00')).toHaveStyle({ color: LIGHT.text });
});

it('warns when there is no income', async () => {
  await openResult({ rent: monthly(50_000) });
  expect(screen.getByText(/This scan has no income/)).toBeVisible();
});

it('draws no chart when there are no outgoings', async () => {
  await openResult({ job: monthly(50_000) });
  expect(screen.getByText('This scan has no outgoings.')).toBeVisible();
});

it('adds up the largest scan there can be', async () => {
  const subscriptions = Array.from({ length: 30 }, (_, index) =>
    aSubscription(String(index).padEnd(80, 'x'), monthly(1_000_000)),
  );
  await openResult({
    ...forEveryLine(() => monthly(1_000_000)),
    subscriptions,
  });
  expect(row('Monthly shortfall')).toHaveTextContent(/−£340,000\.00/);
});

it('reads the outgoings chart as a sentence', async () => {
  await openResult(TYPICAL_BUDGET);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Each month you spend £600.00 on rent and bills, £216.67 on food and £10.99 on subscriptions.',
  );
});

it('says what is still short after the savings', async () => {
  await openResult(SHORT_BUDGET);
  expect(row('Still short')).toHaveTextContent(/£222\.66/);
});

it('shows high bills as one to review', async () => {
  await openResult({ bills: monthly(15_000) });
  expect(row(/Bills are above £120/)).toHaveTextContent(/Review$/);
});

it('says what it does not count', async () => {
  await openResult(TYPICAL_BUDGET);
  expect(screen.getByText(/does not count travel/)).toBeVisible();
});

it('drops that caveat once another cost is given', async () => {
  await openResult({ ...TYPICAL_BUDGET, phone: monthly(1_000) });
  expect(screen.queryByText(/does not count travel/)).toBeNull();
});

it('shows a line as typed and by the month', async () => {
  await openResult(TYPICAL_BUDGET);
  await tap('How we worked this out');
  expect(row('£50.00 a week × 52 ÷ 12')).toHaveTextContent(/^Food.*£216\.67$/);
});

it('compares with the scan before', async () => {
  await openResult(
    TYPICAL_BUDGET,
    aScan(SHORT_BUDGET, new Date('2026-12-03T12:00')),
  );
  expect(
    screen.getByText('£300.00 a month better off than your scan on 3 Dec.'),
  ).toBeVisible();
});

it('shares the budget as text', async () => {
  const app = await openResult(TYPICAL_BUDGET);
  await tap('Share my budget');
  expect(app.phone.state().sharedTexts).toEqual([
    expect.stringContaining('Total spending: £827.66'),
  ]);
});
