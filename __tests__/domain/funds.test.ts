import { aProfile } from '../../dev/builders';
import { allNationalFunds, matchFunds } from '../../src/domain/funds/matching';
import {
  conditionsToCheck,
  describeAmount,
  matchReason,
} from '../../src/domain/funds/wording';
import { aFund } from '../../test/funds';

const student = (profile = {}, isShort = false) => ({
  profile: aProfile(profile),
  isShort,
  today: '2027-01-08',
});
const match = (fund, ...who) => matchFunds([aFund(fund)], student(...who))[0];

it.each([
  [{ levels: ['undergraduate'] }, { level: 'postgraduate_taught' }],
  [{ feeStatuses: ['home'] }, { feeStatus: 'eu' }],
  [{ universityId: 'leeds' }, { universityId: 'york' }],
  [{ requiredFlags: ['carer', 'parent'] }, { flags: ['carer'] }],
  [{ oneOfFlags: ['careLeaver', 'estranged'] }, { flags: ['mature'] }],
  [{ years: [1] }, { year: 2 }],
  [{ homeNations: ['england'] }, { homeNation: 'scotland' }],
  [{ deadline: '2027-01-07' }, {}],
])('a fund with %j excludes %j', (fund, profile) => {
  expect(match(fund, profile)).toBeUndefined();
});

it.each([
  [{ oneOfFlags: ['careLeaver', 'estranged'] }, { flags: ['careLeaver'] }],
  [{ oneOfFlags: ['careLeaver', 'estranged'] }, { flags: ['estranged'] }],
  [{ homeNations: ['england'] }, { homeNation: null }],
  [{ deadline: '2027-01-08' }, {}],
])('a fund with %j admits %j', (fund, profile) => {
  expect(match(fund, profile)).toBeDefined();
});

describe('the score', () => {
  it('is 50 for "Other" with no flags and no scan', () => {
    expect(match({})).toMatchObject({ score: 50, fit: 'possible' });
  });

  it('is 70 for their own university', () => {
    expect(
      match({ universityId: 'leeds' }, { universityId: 'leeds' }),
    ).toMatchObject({ score: 70, fit: 'likely' });
  });

  it('is 80 for a care leaver who is short, on a national care-leaver grant', () => {
    expect(
      match({ requiredFlags: ['careLeaver'] }, { flags: ['careLeaver'] }, true)
        .score,
    ).toBe(80);
  });

  it('stops at 100', () => {
    const flags = ['carer', 'parent', 'mature'];
    expect(match({ anyFlags: flags }, { flags }, true).score).toBe(100);
  });

  it('never makes a narrow fund likely', () => {
    expect(
      match(
        { universityId: 'leeds', narrow: true },
        { universityId: 'leeds' },
        true,
      ),
    ).toMatchObject({ score: 85, fit: 'possible' });
  });
});

it('ranks by score, then narrow last, then deadline, then name', () => {
  const ranked = [
    aFund({ name: 'Scores more', anyFlags: ['carer'] }),
    aFund({ name: 'Z closes soon', deadline: '2027-02-01' }),
    aFund({ name: 'Y closes later', deadline: '2027-03-01' }),
    aFund({ name: 'b' }),
    aFund({ name: 'C' }),
    aFund({ name: 'A narrow', narrow: true, deadline: '2027-01-09' }),
  ];
  const matches = matchFunds(
    [...ranked].reverse(),
    student({ flags: ['carer'] }),
  );
  expect(matches.map(({ fund }) => fund)).toEqual(ranked);
});

it('marks the national funds that the profile does not meet', () => {
  const funds = [
    aFund({ years: [3] }),
    aFund(),
    aFund({ universityId: 'leeds' }),
  ];
  expect(allNationalFunds(funds, student()).map(({ fit }) => fit)).toEqual([
    'possible',
    'unmet',
  ]);
});

it('gives a shared flag as the reason', () => {
  expect(
    matchReason(
      aFund({ requiredFlags: ['careLeaver'] }),
      student({ flags: ['careLeaver'] }),
    ),
  ).toBe('care leaver');
});

it('names the nation when the profile leaves it blank', () => {
  expect(
    conditionsToCheck(aFund({ homeNations: ['england'] }), aProfile()),
  ).toEqual(['You lived in England before your course']);
});

it('spells out who a fund is for when there is no profile', () => {
  expect(
    conditionsToCheck(aFund({ feeStatuses: ['eu', 'international'] }), null),
  ).toEqual(['Your fee status is EU or International']);
});

it.each([
  [{}, 'Amount not listed'],
  [{ minAmount: 5_000 }, 'From £50 (year not stated)'],
  [
    { minAmount: 19_962, maxAmount: 19_962, amountPer: 'week' },
    '£199.62 a week (year not stated)',
  ],
  [
    {
      minAmount: 50_000,
      maxAmount: 100_000,
      amountPer: 'year',
      amountYear: '2025/26',
    },
    '£500 to £1,000 a year (2025/26)',
  ],
])('describes %j as "%s"', (fund, text) => {
  expect(describeAmount(aFund(fund))).toBe(text);
});
