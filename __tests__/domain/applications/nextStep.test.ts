import { anApplication } from '../../../dev/builders';
import {
  decisionExpectedOn,
  nextStep,
} from '../../../src/domain/applications/nextStep';
import { overviewOf } from '../../../src/domain/applications/overview';
import { reminderChoices } from '../../../src/domain/applications/reminderChoices';

// A Friday.
const TODAY = '2027-01-08';

const evidence = (...ticks) =>
  ticks.map((ready, index) => ({ label: `Document ${index}`, ready }));
const awaitingSince = on => ({ history: [{ status: 'awaiting', on }] });

it.each([
  ['Check what you need, then apply', {}],
  [
    '2 of 5 documents ready',
    {
      evidence: evidence(true, true, false, false, false),
      deadline: '2027-01-16',
    },
  ],
  ['Automatic: check that it is paid', { automatic: true }],
  ['Ready to apply', { evidence: evidence(true) }],
  ['Due in 3 days', { deadline: '2027-01-11' }],
  ['Due tomorrow', { deadline: '2027-01-09' }],
  ['Due today', { deadline: TODAY }],
  ['Was due 7 Jan: ask if you can still apply', { deadline: '2027-01-07' }],
  ['Decision expected around 4 Feb', awaitingSince('2027-01-07')],
  ['Time to chase', awaitingSince('2026-12-01')],
])('reads "%s"', (text, details) => {
  expect(nextStep(anApplication(details), TODAY).text).toBe(text);
});

it.each(['awarded', 'rejected', 'withdrawn'])(
  'has no next step once %s',
  status => {
    expect(
      nextStep(anApplication({ status, deadline: TODAY }), TODAY),
    ).toBeNull();
  },
);

it.each([
  [
    "the fund's own working days",
    { ...awaitingSince(TODAY), decisionWorkingDays: 10 },
    '2027-01-22',
  ],
  [
    'two working days for an emergency fund',
    { ...awaitingSince(TODAY), fundType: 'emergency' },
    '2027-01-12',
  ],
  [
    'a weekend as the Friday before',
    { ...awaitingSince('2027-01-09'), decisionWorkingDays: 5 },
    '2027-01-15',
  ],
  [
    'the date applied until it is awaiting',
    { status: 'applied', appliedOn: '2027-01-01' },
    '2027-01-29',
  ],
  [
    'the day it became awaiting over the date applied',
    { ...awaitingSince(TODAY), appliedOn: '2026-11-02' },
    '2027-02-05',
  ],
])('expects a decision using %s', (_, details, date) => {
  expect(decisionExpectedOn(anApplication(details))).toBe(date);
});

it('puts urgent rows first in their group', () => {
  const applications = [
    anApplication({ name: 'No date' }),
    anApplication({ name: 'Far', deadline: '2027-03-01' }),
    anApplication({ name: 'Near', deadline: '2027-01-10' }),
  ];
  const [{ entries }] = overviewOf(applications, TODAY).groups;
  expect(entries.map(entry => entry.application.name)).toEqual([
    'Near',
    'Far',
    'No date',
  ]);
});

it.each([
  [
    { deadline: '2027-01-20' },
    { label: 'Before the deadline', date: '2027-01-17' },
  ],
  [
    { deadline: '2027-01-11' },
    { label: 'Before the deadline', date: '2027-01-10' },
  ],
  [
    awaitingSince('2027-01-07'),
    { label: 'The day to chase', date: '2027-02-05' },
  ],
])('offers %j the reminder %j', (details, choice) => {
  expect(reminderChoices(anApplication(details), TODAY)).toContainEqual(choice);
});

it('offers no reminder in the past', () => {
  expect(
    reminderChoices(anApplication(awaitingSince('2026-11-02')), TODAY),
  ).toEqual([{ label: 'Tomorrow', date: '2027-01-09' }]);
});
