import {
  anApplication,
  aProfile,
  aScan,
  aSubscription,
  monthly,
  termly,
  weekly,
  yearly,
} from '../dev/builders';

const AWKWARD_TEXT = `Mum's "loan"; DROP TABLE scans;--\n100% 🎓`;

/** One of each kind of record, with every field filled in. */
export const EVERYTHING = {
  settings: {
    onboarded: true,
    catalogueVersion: 1,
    monthStartDay: 15,
    alertsEnabled: true,
    alertOffsetDays: 5,
    alertThreshold: 7_500,
  },
  profile: aProfile({
    universityId: 'manchester',
    homeNation: 'wales',
    flags: ['carer', 'mature'],
  }),
  scans: [
    aScan({
      loan: termly(200_000),
      monthsToLast: 9,
      rent: weekly(17_500),
      rentIncludesBills: true,
      food: weekly(7_000),
      subscriptions: [
        aSubscription('Spotify', monthly(599), {
          studentPlan: true,
          priceBeforeSwitch: monthly(1_299),
        }),
        aSubscription(AWKWARD_TEXT, yearly(1_500), { unused: true }),
      ],
    }),
  ],
  spendingPlan: {
    available: 1_100,
    billsDue: 300,
    nextPaymentOn: '2027-01-18',
    enteredOn: '2027-01-08',
  },
  applications: [
    anApplication({
      bursaryId: 'sample-fund',
      url: 'https://example.org/fund',
      automatic: true,
      decisionWorkingDays: 10,
      appliedOn: '2027-01-05',
      deadline: '2027-02-01',
      remindOn: '2027-01-20',
      requested: 50_000,
      awarded: 40_000,
      reference: 'HF-1',
      notes: AWKWARD_TEXT,
      evidence: [{ label: AWKWARD_TEXT, ready: true, suggested: false }],
      history: [
        { status: 'planned', on: '2027-01-04' },
        { status: 'applied', on: '2027-01-05' },
      ],
    }),
  ],
  savedDiscounts: [{ id: 'railcard-16-25', title: '16-25 Railcard' }],
};
