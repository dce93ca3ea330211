import { useForm, type UseFormReturn } from 'react-hook-form';
import { showToast } from '../../components/showToast';
import { changeApplication } from '../../context/applicationsSlice';
import {
  prepareReminder,
  type ReminderObstacle,
} from '../../context/notificationsSlice';
import {
  isOpen,
  type Application,
  type Status,
} from '../../domain/applications/application';
import {
  applyDraft,
  toApplicationDraft,
  type ApplicationDraft,
} from '../../domain/applications/draft';
import { undoLastChange } from '../../domain/applications/status';
import { useLeaveGuard, type LeaveGuard } from '../../hooks/useLeaveGuard';
import { useStoreDispatch } from '../../hooks/useStore';
import { useTask, type Task } from '../../hooks/useTask';

interface ApplicationForm {
  form: UseFormReturn<ApplicationDraft>;
  guard: LeaveGuard;
  saveAndClose: Task<[]>;
  /** Saves the form with a new status, and stays on it. */
  moveTo: Task<[Status]>;
  undo: Task<[]>;
}

const NOT_SAVED =
  "We couldn't save that. Your changes are still here, so please try again.";

const REMINDER_MESSAGES: Record<ReminderObstacle, string> = {
  timePassed:
    'Saved, but the reminder will not fire: 9am on that day has passed.',
  refused:
    'Saved, but the reminder will not fire: notifications are turned off.',
};

export function useApplicationForm(application: Application): ApplicationForm {
  const dispatch = useStoreDispatch();
  const form = useForm({ defaultValues: toApplicationDraft(application) });
  const guard = useLeaveGuard({ unsaved: form.formState.isDirty });

  async function save(draft: ApplicationDraft): Promise<void> {
    const saved = await dispatch(
      changeApplication(application.id, (current, today) =>
        applyDraft(current, draft, today),
      ),
    );
    form.reset(toApplicationDraft(saved));
    if (
      isOpen(saved.status) &&
      saved.remindOn !== null &&
      saved.remindOn !== application.remindOn
    ) {
      const obstacle = await dispatch(prepareReminder(saved.remindOn));
      if (obstacle) {
        showToast(REMINDER_MESSAGES[obstacle], 'info');
      }
    }
  }

  const saveAndClose = useTask(
    form.handleSubmit(draft => save(draft).then(guard.close)),
    NOT_SAVED,
  );

  const moveTo = useTask(async (status: Status) => {
    // Puts aside a half-made award, whose missing amount would block any other move.
    form.setValue('status', application.status, { shouldDirty: true });
    await form.handleSubmit(draft => save({ ...draft, status }))();
  }, NOT_SAVED);

  const undo = useTask(async () => {
    const undone = toApplicationDraft(
      await dispatch(changeApplication(application.id, undoLastChange)),
    );
    const { status, statusSince, awarded } = undone;
    const { appliedOn } =
      undone.appliedOn === application.appliedOn ? form.getValues() : undone;
    // Other edits stay as they are, still unsaved.
    const edits = {
      ...form.getValues(),
      status,
      statusSince,
      appliedOn,
      awarded,
    };
    form.reset(undone);
    form.reset(edits, { keepDefaultValues: true });
  }, NOT_SAVED);

  return { form, guard, saveAndClose, moveTo, undo };
}
