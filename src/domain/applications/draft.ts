import type { CalendarDate } from '../calendar';
import { penceIn, toFieldText } from '../money';
import type { Application } from './application';
import { addEvidence } from './evidence';
import { changeStatus } from './status';

/** An application while it is being edited. */
export interface ApplicationDraft extends Pick<
  Application,
  'status' | 'appliedOn' | 'deadline' | 'remindOn' | 'reference' | 'notes'
> {
  requested: string;
  awarded: string;
  /** A document that has been typed but not yet added to the checklist. */
  newDocument: string;
}

export function toApplicationDraft({
  status,
  appliedOn,
  deadline,
  remindOn,
  reference,
  notes,
  requested,
  awarded,
}: Application): ApplicationDraft {
  return {
    status,
    appliedOn,
    deadline,
    remindOn,
    reference,
    notes,
    requested: toFieldText(requested),
    awarded: toFieldText(awarded),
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
    ...application,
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
