import { screen } from '@testing-library/react-native';
import { anApplication, aProfile } from '../../dev/builders';
import { aFund } from '../../test/funds';
import { renderApp } from '../../test/renderApp';
import { button, openTab, pickUniversity, tap } from '../../test/user';

const OWN_HARDSHIP = aFund({
  name: 'Own Hardship Fund',
  universityId: 'leeds',
  type: 'hardship',
});

async function openBursaries(funds, data = {}) {
  const app = await renderApp({
    catalogue: { funds },
    data: { profile: aProfile({ universityId: 'leeds' }), ...data },
  });
  await openTab('Bursaries');
  return app;
}

it('asks for a profile when there is none', async () => {
  await openBursaries([aFund()], { profile: null });
  await tap('Complete your profile');
  await pickUniversity('', /^Other/);
  await tap('Save profile');
  expect(screen.getByText('Sample Fund')).toBeOnTheScreen();
});

it.each([
  ['why it matched', { universityId: 'leeds' }, 'Matched on: your university'],
  [
    'its conditions',
    { otherConditions: ['Household income of £25,000 or less'] },
    'Only if: Household income of £25,000 or less',
  ],
  [
    'the year of its amount',
    { maxAmount: 200_000, amountYear: '2025/26' },
    'Up to £2,000 (2025/26)',
  ],
  ['no invented deadline', {}, 'Check dates with the provider'],
  ['that it is a loan', { repayable: true }, 'Loan: you repay it'],
  ['that it is automatic', { automatic: true }, 'Automatic: no need to apply'],
])('shows on a card %s', async (_, details, text) => {
  await openBursaries([aFund(details)]);
  expect(button(/^Sample Fund/)).toHaveTextContent(text, { exact: false });
});

it('shows the status of a tracked fund', async () => {
  await openBursaries([aFund()], {
    applications: [anApplication({ bursaryId: 'fund', status: 'applied' })],
  });
  expect(button(/^Sample Fund/)).toHaveTextContent(/Tracked: applied/);
});

it.each(['Hardship', 'My university only'])('filters by "%s"', async filter => {
  await openBursaries([aFund(), OWN_HARDSHIP]);
  await tap(filter, 'checkbox');
  expect(screen.getByText('Own Hardship Fund')).toBeOnTheScreen();
  expect(screen.queryByText('Sample Fund')).toBeNull();
});

it('broadens an empty list to all national funds, marking the unmet', async () => {
  await openBursaries([aFund({ requiredFlags: ['parent'] })]);
  expect(screen.getByText('No funds match')).toBeOnTheScreen();
  await tap('Show all national funds');
  expect(button(/^Sample Fund/)).toHaveTextContent(
    /Your profile does not meet this/,
  );
});

it('tracks an unlisted hardship fund in one tap', async () => {
  const app = await openBursaries([
    { ...OWN_HARDSHIP, feeStatuses: ['international'] },
  ]);
  await tap('Track application');
  expect((await app.stored()).applications).toMatchObject([
    { provider: 'University of Leeds', fundType: 'hardship' },
  ]);
});

it('offers no unlisted hardship fund when a listed one fits', async () => {
  await openBursaries([OWN_HARDSHIP]);
  expect(screen.queryByText(/Most universities run one/)).toBeNull();
});

it("opens the provider's page from the detail", async () => {
  const { phone } = await openBursaries([aFund()]);
  await tap(/^Sample Fund/);
  await tap('Open provider page');
  expect(phone.state().opened).toEqual(['https://example.org/fund']);
});

it('says what to search for when the link is only a home page', async () => {
  await openBursaries([aFund({ linkIsHomePage: true })]);
  await tap(/^Sample Fund/);
  expect(screen.getByText(/Search their site for "Sample Fund"/)).toBeVisible();
});

it('asks for the home nation when a match depends on it', async () => {
  await openBursaries([aFund({ homeNations: ['scotland'] })]);
  expect(button(/Add your home nation/)).toBeOnTheScreen();
});

it('opens a closed application instead of starting a second one', async () => {
  await openBursaries([aFund()], {
    applications: [anApplication({ bursaryId: 'fund', status: 'rejected' })],
  });
  await tap(/^Sample Fund/);
  await tap('Open my application');
  expect(button('I have appealed')).toBeVisible();
});
