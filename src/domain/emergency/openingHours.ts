export const WEEKDAYS = [
  'sun',
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
] as const;

/** Times are UK time, as `HH:mm`. A closing time before the opening time is on the next day. */
export interface WeeklyInterval {
  days: (typeof WEEKDAYS)[number][];
  opens: string;
  closes: string;
}

export interface OpeningStatus {
  open: boolean;
  /** "Open now", "Opens Monday 9am" */
  text: string;
}

const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

// Times are worked in minutes since the start of Sunday.
const HOUR = 60;
const DAY = 24 * HOUR;
const WEEK = 7 * DAY;

export function openingStatus(
  weekly: readonly WeeklyInterval[],
  ukMinute: number,
): OpeningStatus {
  const openings = weekly.flatMap(({ days, opens, closes }) =>
    days.map(day => ({
      start: WEEKDAYS.indexOf(day) * DAY + toMinutes(opens),
      length: (toMinutes(closes) - toMinutes(opens) + DAY) % DAY || DAY,
    })),
  );
  if (
    openings.some(({ start, length }) => minutesFrom(start, ukMinute) < length)
  ) {
    return { open: true, text: 'Open now' };
  }
  const wait = Math.min(
    ...openings.map(({ start }) => minutesFrom(ukMinute, start)),
  );
  const opensAt = (ukMinute + wait) % WEEK;
  const day =
    (ukMinute % DAY) + wait < DAY
      ? 'today'
      : DAY_NAMES[Math.floor(opensAt / DAY)];
  return { open: false, text: `Opens ${day} ${formatTime(opensAt % DAY)}` };
}

/** The minute of the week in the UK, whatever zone the phone is in. */
export function ukMinuteOfWeek(now: Date): number {
  const ukClock = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/London',
    hour: 'numeric',
  });
  // The UK is 0 or 1 hours ahead of UTC, so this holds on a 12-hour clock too.
  const hoursAhead =
    (parseInt(ukClock.format(now), 10) - now.getUTCHours() + 24) % 12;
  return (
    (now.getUTCDay() * DAY +
      (now.getUTCHours() + hoursAhead) * HOUR +
      now.getUTCMinutes()) %
    WEEK
  );
}

function minutesFrom(from: number, to: number): number {
  return (to - from + WEEK) % WEEK;
}

function toMinutes(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * HOUR + minutes;
}

/** "9am", "9.30am" */
function formatTime(minuteOfDay: number): string {
  const hours = Math.floor(minuteOfDay / HOUR);
  const minutes = minuteOfDay % HOUR;
  const past = minutes === 0 ? '' : `.${String(minutes).padStart(2, '0')}`;
  return `${hours % 12 || 12}${past}${hours < 12 ? 'am' : 'pm'}`;
}
