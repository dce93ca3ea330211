import { formatFullDate } from '../calendar';
import { formatPounds } from '../money';
import {
  FEE_STATUS_NAMES,
  FLAG_NAMES,
  LEVEL_NAMES,
  NATION_NAMES,
  type Flag,
  type ProfileAnswers,
} from '../profile';
import { listOf } from '../words';
import { fitsProfile } from './eligibility';
import type { Fund } from './fund';
import { sharedFlags, type Student } from './matching';

/** "£500 to £1,000 a year (2025/26)" */
export function describeAmount(fund: Fund): string {
  const range = amountRange(fund);
  if (range === null) {
    return 'Amount not listed';
  }
  const period =
    fund.amountPer === 'week' || fund.amountPer === 'year'
      ? ` a ${fund.amountPer}`
      : '';
  return `${range}${period} (${fund.amountYear ?? 'year not stated'})`;
}

function amountRange({ minAmount, maxAmount }: Fund): string | null {
  if (maxAmount === null) {
    return minAmount === null ? null : `From ${formatPounds(minAmount)}`;
  }
  if (minAmount === null) {
    return `Up to ${formatPounds(maxAmount)}`;
  }
  return minAmount === maxAmount
    ? formatPounds(maxAmount)
    : `${formatPounds(minAmount)} to ${formatPounds(maxAmount)}`;
}

export function describeDeadline({ deadline }: Fund): string {
  return deadline === null
    ? 'Check dates with the provider'
    : `Apply by ${formatFullDate(deadline)}`;
}

/** "care leaver, your university, your shortfall" */
export function matchReason(fund: Fund, { profile, isShort }: Student): string {
  const reasons = flagNames(sharedFlags(fund, profile));
  if (fund.universityId !== null) {
    reasons.push('your university');
  }
  if (reasons.length === 0) {
    reasons.push('your study level', 'your fee status');
  }
  if (isShort) {
    reasons.push('your shortfall');
  }
  return reasons.join(', ');
}

/** The conditions that the profile has not already settled. */
export function conditionsToCheck(
  fund: Fund,
  profile: ProfileAnswers | null,
): string[] {
  if (profile === null || !fitsProfile(fund, profile)) {
    return [
      ...profileConditions(fund),
      ...nationCondition(fund),
      ...fund.otherConditions,
    ];
  }
  return [
    ...(profile.homeNation === null ? nationCondition(fund) : []),
    ...fund.otherConditions,
  ];
}

function nationCondition({ homeNations }: Fund): string[] {
  const nations = listOf(
    homeNations.map(nation => NATION_NAMES[nation]),
    'or',
  );
  return nations === '' ? [] : [`You lived in ${nations} before your course`];
}

function profileConditions(fund: Fund): string[] {
  const levels = listOf(
    fund.levels.map(level => LEVEL_NAMES[level].toLowerCase()),
    'or',
  );
  const fees = listOf(
    fund.feeStatuses.map(status => FEE_STATUS_NAMES[status]),
    'or',
  );
  const years = listOf(fund.years.map(String), 'or');
  const allOf = listOf(flagNames(fund.requiredFlags));
  const oneOf = listOf(flagNames(fund.oneOfFlags), 'or');
  return [
    allOf && `This describes you: ${allOf}`,
    oneOf && `One of these describes you: ${oneOf}`,
    levels && `Your course is ${levels}`,
    fees && `Your fee status is ${fees}`,
    years && `You are in year ${years}`,
  ].filter(Boolean);
}

function flagNames(flags: Flag[]): string[] {
  return flags.map(flag => FLAG_NAMES[flag].toLowerCase());
}
