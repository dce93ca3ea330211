import type { CalendarDate } from '../calendar';
import type { ProfileAnswers } from '../profile';
import { fitsProfile, isTakingApplications } from './eligibility';
import type { Fund } from './fund';

interface Enquiry {
  universityId: string | null;
  /** Without a profile, nothing is ruled out. */
  profile: ProfileAnswers | null;
  today: CalendarDate;
}

/** A university's hardship and emergency funds: the most general first, and grants before loans. */
export function urgentFunds(
  funds: readonly Fund[],
  { universityId, profile, today }: Enquiry,
): Fund[] {
  if (universityId === null) {
    return [];
  }
  return funds
    .filter(fund => fund.universityId === universityId && fund.type !== 'grant')
    .filter(fund => isTakingApplications(fund, today))
    .filter(fund => profile === null || fitsProfile(fund, profile))
    .sort(
      (a, b) =>
        Number(a.narrow) - Number(b.narrow) ||
        Number(a.repayable) - Number(b.repayable),
    );
}

/** False when the student needs general guidance instead. A narrow fund is no route for most. */
export function includesHardshipFund(funds: readonly Fund[]): boolean {
  return funds.some(
    fund =>
      fund.universityId !== null && fund.type === 'hardship' && !fund.narrow,
  );
}
