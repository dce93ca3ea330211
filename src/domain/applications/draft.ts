import type { CalendarDate } from '../calendar';
import { penceIn, toFieldText } from '../money';
import type { Application } from './application';
import { addEvidence } from './evidence';
import { changeStatus, redateLastChange, statusSince } from './status';
import { ownFundDetails, type OwnFundDraft } from './tracking';

type UnchangedFields =
  'status' | 'appliedOn' | 'deadline' | 'remindOn' | 'reference' | 'notes';

/** An application while it is being edited. */
export interface ApplicationDraft
  extends OwnFundDraft, Pick<Application, UnchangedFields> {
  statusSince: CalendarDate | null;
  requested: string;
  awarded: string;
  /** A document that has been typed but not yet added to the checklist. */
  newDocument: string;
}

export function toApplicationDraft(application: Application): ApplicationDraft {
  return {
    name: application.name,
    provider: application.provider,
    link: application.url ?? '',
    fundType: application.fundType,
    status: application.status,
    statusSince: statusSince(application),
    appliedOn: application.appliedOn,
    deadline: application.deadline,
    remindOn: application.remindOn,
    reference: application.reference,
    notes: application.notes,
    requested: toFieldText(application.requested),
    awarded: toFieldText(application.awarded),
    newDocument: '',
  };
}

/** Applies a draft that has passed its checks. */
export function applyDraft(
  application: Application,
  draft: ApplicationDraft,
  today: CalendarDate,
): Application {
  const edited = {
    ...redateLastChange(application, draft.statusSince),
    ...(application.bursaryId === null && ownFundDetails(draft)),
    appliedOn: draft.appliedOn,
    deadline: draft.deadline,
    remindOn: draft.remindOn,
    reference: draft.reference.trim(),
    notes: draft.notes,
    requested: penceIn(draft.requested),
    awarded: draft.status === 'awarded' ? penceIn(draft.awarded) : null,
  };
  return changeStatus(
    addEvidence(edited, draft.newDocument),
    draft.status,
    today,
  );
}
