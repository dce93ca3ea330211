import { execFileSync } from 'node:child_process';
import { transformFileSync } from '@babel/core';

// A process cannot change its time zone under Jest, so this starts another.
function ukMinuteSeenFrom(timeZone, time) {
  const { code } = transformFileSync('src/domain/emergency/openingHours.ts');
  const script = `${code}; String(ukMinuteOfWeek(new Date('${time}')))`;
  return Number(
    execFileSync(process.execPath, ['--print', script], {
      env: { TZ: timeZone },
    }),
  );
}

it.each(['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'finds Friday 9pm in the UK on a phone set to %s',
  timeZone => {
    expect(ukMinuteSeenFrom(timeZone, '2027-01-08T21:00Z')).toBe(
      (5 * 24 + 21) * 60,
    );
  },
);
