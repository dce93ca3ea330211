import type { ReactElement } from 'react';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { ConfirmDialog } from '../ConfirmDialog';

interface Props {
  guard: LeaveGuard;
}

export function LeaveDialog({ guard }: Props): ReactElement | null {
  if (!guard.asking) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="What you have entered here will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={guard.leave}
      onCancel={guard.stay}
    />
  );
}
