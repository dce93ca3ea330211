import type { CalendarDate } from '../calendar';
import type { Pence } from '../money';
import type { FeeStatus, Flag, Nation, StudyLevel } from '../profile';

export const FUND_TYPES = ['hardship', 'emergency', 'grant'] as const;
export type FundType = (typeof FUND_TYPES)[number];

export const FUND_TYPE_NAMES: Record<FundType, string> = {
  hardship: 'Hardship',
  emergency: 'Emergency',
  grant: 'Grant',
};

/** A bursary, grant or loan. An empty list of who qualifies means everyone. */
export interface Fund {
  id: string;
  name: string;
  provider: string;
  /** Null for a national fund. */
  universityId: string | null;
  type: FundType;
  minAmount: Pence | null;
  maxAmount: Pence | null;
  amountPer: 'award' | 'week' | 'year' | null;
  /** The academic year of the amounts, such as "2026/27". */
  amountYear: string | null;
  deadline: CalendarDate | null;
  timingNote: string | null;
  decisionWorkingDays: number | null;
  /** The student needs all of these. */
  requiredFlags: Flag[];
  /** The student needs at least one of these. */
  oneOfFlags: Flag[];
  /** The flags that score: the two lists above, and any priority groups. */
  anyFlags: Flag[];
  levels: StudyLevel[];
  feeStatuses: FeeStatus[];
  years: number[];
  homeNations: Nation[];
  /** Conditions that a profile cannot check. */
  otherConditions: string[];
  /** Depends on a course or circumstance that few students meet. */
  narrow: boolean;
  /** Paid with no application. */
  automatic: boolean;
  repayable: boolean;
  eligibilityText: string;
  documents: string[];
  url: string;
  /** No direct link is known, so the student has to search the site. */
  linkIsHomePage: boolean;
}
