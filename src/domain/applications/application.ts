import type { CalendarDate } from '../calendar';
import type { FundType } from '../funds/fund';
import type { Pence } from '../money';

export const STATUSES = [
  'planned',
  'applied',
  'awaiting',
  'awarded',
  'rejected',
  'withdrawn',
] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_NAMES: Record<Status, string> = {
  planned: 'Planned',
  applied: 'Applied',
  awaiting: 'Awaiting',
  awarded: 'Awarded',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
};

export interface EvidenceItem {
  label: string;
  ready: boolean;
  /** One of the usual documents, rather than one that the fund lists. */
  suggested: boolean;
}

export interface StatusChange {
  status: Status;
  on: CalendarDate;
  /** Present when this change set or cleared the date applied, so that it can be undone. */
  appliedOnBefore?: CalendarDate | null;
}

/** Holds its own copy of the fund's details, so that it outlives the catalogue's row. */
export interface Application {
  id: string;
  /** Null for a fund that the student added. */
  bursaryId: string | null;
  name: string;
  provider: string;
  url: string | null;
  fundType: FundType;
  /** The fund pays with no application. */
  automatic: boolean;
  decisionWorkingDays: number | null;
  status: Status;
  appliedOn: CalendarDate | null;
  deadline: CalendarDate | null;
  remindOn: CalendarDate | null;
  requested: Pence | null;
  awarded: Pence | null;
  reference: string;
  notes: string;
  evidence: EvidenceItem[];
  /** Oldest first. The last entry is the current status. */
  history: StatusChange[];
  createdAt: string;
  updatedAt: string;
}

export function isOpen(status: Status): boolean {
  return status === 'planned' || status === 'applied' || status === 'awaiting';
}
