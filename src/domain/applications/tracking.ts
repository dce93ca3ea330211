import { toCalendarDate } from '../calendar';
import type { University } from '../catalogue';
import type { Fund } from '../funds/fund';
import type { UniversityChoice } from '../profile';
import type { Application, EvidenceItem } from './application';
import { toWebLink } from './checks';

/** What an application copies from the fund it is for. */
export interface TrackedFund extends Pick<
  Application,
  | 'bursaryId'
  | 'name'
  | 'provider'
  | 'url'
  | 'fundType'
  | 'automatic'
  | 'decisionWorkingDays'
  | 'deadline'
> {
  documents: string[];
}

export const USUAL_EVIDENCE = [
  'Three months of statements for every account',
  'Your student finance letter',
  'Proof of rent',
  'A budget',
  'A short account of what changed',
];

const NO_KNOWN_TERMS = {
  automatic: false,
  decisionWorkingDays: null,
  deadline: null,
  documents: [],
};

export function fromCatalogue(fund: Fund): TrackedFund {
  return {
    bursaryId: fund.id,
    fundType: fund.type,
    name: fund.name,
    provider: fund.provider,
    url: fund.url,
    automatic: fund.automatic,
    decisionWorkingDays: fund.decisionWorkingDays,
    deadline: fund.deadline,
    documents: fund.documents,
  };
}

/** A fund that is not in the catalogue, as the student typed it. */
export interface OwnFundDraft extends Pick<
  TrackedFund,
  'name' | 'provider' | 'fundType'
> {
  link: string;
}

export function ownFundDetails(
  draft: OwnFundDraft,
): Pick<TrackedFund, 'name' | 'provider' | 'url' | 'fundType'> {
  return {
    name: draft.name.trim(),
    provider: draft.provider.trim(),
    url: toWebLink(draft.link),
    fundType: draft.fundType,
  };
}

export function fromOwnFund(draft: OwnFundDraft): TrackedFund {
  return { ...NO_KNOWN_TERMS, ...ownFundDetails(draft), bursaryId: null };
}

/** The hardship fund that most universities run, for when the catalogue has none that fits. */
export function unlistedHardshipFund(
  choice: UniversityChoice,
  university: University | undefined,
): TrackedFund {
  return {
    bursaryId: `unlisted-hardship:${choice.universityId ?? 'other'}`,
    name: 'University hardship fund',
    provider:
      choice.universityId === null ? 'Your university' : choice.universityName,
    url: university?.moneyHelpUrl ?? university?.website ?? null,
    fundType: 'hardship',
    ...NO_KNOWN_TERMS,
  };
}

export function startApplication(
  { documents, ...fund }: TrackedFund,
  id: string,
  now: Date,
): Application {
  return {
    ...fund,
    id,
    status: 'planned',
    appliedOn: null,
    remindOn: null,
    requested: null,
    awarded: null,
    reference: '',
    notes: '',
    evidence: startingEvidence({ documents, fundType: fund.fundType }),
    history: [{ status: 'planned', on: toCalendarDate(now) }],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export function startingEvidence({
  documents,
  fundType,
}: Pick<TrackedFund, 'documents' | 'fundType'>): EvidenceItem[] {
  const suggested = documents.length === 0 && fundType === 'hardship';
  return (suggested ? USUAL_EVIDENCE : documents).map(label => ({
    label,
    ready: false,
    suggested,
  }));
}
