import {
  openingStatus,
  ukMinuteOfWeek,
} from '../../src/domain/emergency/openingHours';

const OFFICE = [
  {
    days: ['mon', 'tue', 'wed', 'thu', 'fri'],
    opens: '09:00',
    closes: '17:00',
  },
];
const NIGHTS = [{ days: ['thu', 'sat'], opens: '18:00', closes: '02:00' }];
const ALL_SUNDAY = [{ days: ['sun'], opens: '00:00', closes: '24:00' }];

const statusAt = (hours, moment) =>
  openingStatus(hours, ukMinuteOfWeek(moment)).text;

// 8 January 2027 is a Friday.
it.each([
  ['a minute before opening', OFFICE, '2027-01-08T08:59Z', 'Opens today 9am'],
  ['at opening', OFFICE, '2027-01-08T09:00Z', 'Open now'],
  ['at closing', OFFICE, '2027-01-08T17:00Z', 'Opens Monday 9am'],
  ['at opening in summer time', OFFICE, '2027-07-09T08:00Z', 'Open now'],
  ['after midnight', NIGHTS, '2027-01-08T01:59Z', 'Open now'],
  [
    'at a closing after midnight',
    NIGHTS,
    '2027-01-08T02:00Z',
    'Opens Saturday 6pm',
  ],
  ['across the end of the week', NIGHTS, '2027-01-10T01:00Z', 'Open now'],
  [
    'when the UK is a day ahead of UTC',
    ALL_SUNDAY,
    '2027-07-10T23:30Z',
    'Open now',
  ],
])('is right %s', (_, hours, time, text) => {
  expect(statusAt(hours, new Date(time))).toBe(text);
});
