import type { CalendarDate } from '../calendar';
import type { ProfileAnswers } from '../profile';
import type { Fund } from './fund';

/** A fund is open through its deadline day. */
export function isTakingApplications(fund: Fund, today: CalendarDate): boolean {
  return fund.deadline === null || fund.deadline >= today;
}

export function fitsProfile(fund: Fund, profile: ProfileAnswers): boolean {
  const { universityId, level, feeStatus, year, homeNation, flags } = profile;
  return (
    (fund.universityId === null || fund.universityId === universityId) &&
    admits(fund.levels, [level]) &&
    admits(fund.feeStatuses, [feeStatus]) &&
    admits(fund.years, [year]) &&
    (homeNation === null || admits(fund.homeNations, [homeNation])) &&
    admits(fund.oneOfFlags, flags) &&
    fund.requiredFlags.every(flag => flags.includes(flag))
  );
}

/** An empty list admits everyone. */
function admits<Value>(
  allowed: readonly Value[],
  answers: readonly Value[],
): boolean {
  return (
    allowed.length === 0 || answers.some(answer => allowed.includes(answer))
  );
}
