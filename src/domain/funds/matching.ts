import type { CalendarDate } from '../calendar';
import { compareText } from '../compare';
import type { Flag, ProfileAnswers } from '../profile';
import { fitsProfile, isTakingApplications } from './eligibility';
import type { Fund } from './fund';

export interface Student {
  profile: ProfileAnswers;
  /** False until there is a scan. */
  isShort: boolean;
  today: CalendarDate;
}

/** How well a fund fits the profile. It says nothing about the odds of an award. */
export type Fit = 'likely' | 'possible' | 'unmet';

export interface Match {
  fund: Fund;
  score: number;
  fit: Fit;
}

const POINTS = {
  base: 50,
  sharedFlag: 15,
  ownUniversity: 20,
  short: 15,
  most: 100,
  likely: 70,
};

/** The funds that the student could apply to, best first. */
export function matchFunds(funds: readonly Fund[], student: Student): Match[] {
  return rank(
    funds.filter(fund => fitsProfile(fund, student.profile)),
    student,
  );
}

/** Every national fund, with those that the profile does not meet last. */
export function allNationalFunds(
  funds: readonly Fund[],
  student: Student,
): Match[] {
  return rank(
    funds.filter(fund => fund.universityId === null),
    student,
  );
}

export function sharedFlags(fund: Fund, profile: ProfileAnswers): Flag[] {
  return fund.anyFlags.filter(flag => profile.flags.includes(flag));
}

function rank(funds: Fund[], student: Student): Match[] {
  return funds
    .filter(fund => isTakingApplications(fund, student.today))
    .map(fund => toMatch(fund, student))
    .sort(bestFirst);
}

function toMatch(fund: Fund, { profile, isShort }: Student): Match {
  if (!fitsProfile(fund, profile)) {
    return { fund, score: 0, fit: 'unmet' };
  }
  const points =
    POINTS.base +
    POINTS.sharedFlag * sharedFlags(fund, profile).length +
    (fund.universityId === null ? 0 : POINTS.ownUniversity) +
    (isShort ? POINTS.short : 0);
  const score = Math.min(POINTS.most, points);
  return {
    fund,
    score,
    fit: score >= POINTS.likely && !fund.narrow ? 'likely' : 'possible',
  };
}

function bestFirst(a: Match, b: Match): number {
  return (
    b.score - a.score ||
    Number(a.fund.narrow) - Number(b.fund.narrow) ||
    compareText(a.fund.deadline, b.fund.deadline) ||
    compareText(a.fund.name.toLowerCase(), b.fund.name.toLowerCase())
  );
}
