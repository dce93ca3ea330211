import type { ReactElement, ReactNode } from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { ConfirmDialog } from '../ConfirmDialog';

interface Props<Draft extends FieldValues> {
  form: UseFormReturn<Draft>;
  guard: LeaveGuard;
  children: ReactNode;
}

/** Hands the form to the fields inside it, and asks before its edits are lost. */
export function GuardedForm<Draft extends FieldValues>({
  form,
  guard,
  children,
}: Props<Draft>): ReactElement {
  return (
    <FormProvider {...form}>
      {children}
      {guard.asking && (
        <ConfirmDialog
          title="Leave without saving?"
          message="What you have entered here will be lost."
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </FormProvider>
  );
}
