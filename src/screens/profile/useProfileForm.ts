import { useForm, type UseFormReturn } from 'react-hook-form';
import { saveProfile } from '../../context/profileSlice';
import {
  OTHER_UNIVERSITY,
  type Profile,
  type ProfileAnswers,
  type UniversityChoice,
} from '../../domain/profile';
import { useLeaveGuard, type LeaveGuard } from '../../hooks/useLeaveGuard';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useTask, type Task } from '../../hooks/useTask';

export interface ProfileDraft extends Omit<
  ProfileAnswers,
  keyof UniversityChoice
> {
  university: UniversityChoice | null;
}

export interface ProfileFormState {
  form: UseFormReturn<ProfileDraft>;
  guard: LeaveGuard;
  save: Task<[]>;
}

const BLANK: ProfileDraft = {
  university: null,
  year: 1,
  level: 'undergraduate',
  feeStatus: 'home',
  homeNation: null,
  flags: [],
};

export function useProfileForm(
  onSaved: () => void | Promise<void>,
): ProfileFormState {
  const dispatch = useStoreDispatch();
  const profile = useStoreSelector(state => state.profile);
  const form = useForm({ defaultValues: profile ? toDraft(profile) : BLANK });
  const guard = useLeaveGuard({ unsaved: form.formState.isDirty });
  const save = useTask(
    form.handleSubmit(async ({ university, ...answers }) => {
      await dispatch(
        saveProfile({ ...answers, ...(university ?? OTHER_UNIVERSITY) }),
      );
      guard.release();
      await onSaved();
    }),
    "We couldn't save your profile. Your answers are still here, so please try again.",
  );
  return { form, guard, save };
}

function toDraft({
  universityId,
  universityName,
  year,
  level,
  feeStatus,
  homeNation,
  flags,
}: Profile): ProfileDraft {
  return {
    university: { universityId, universityName },
    year,
    level,
    feeStatus,
    homeNation,
    flags,
  };
}
