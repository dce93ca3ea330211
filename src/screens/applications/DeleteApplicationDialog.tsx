import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { deleteApplication } from '../../context/applicationsSlice';
import type { Application } from '../../domain/applications/application';
import { useStoreDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';

interface Props {
  application: Application;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteApplicationDialog({
  application,
  onClose,
  onDeleted,
}: Props): ReactElement {
  const dispatch = useStoreDispatch();
  const remove = useTask(async () => {
    onClose();
    await dispatch(deleteApplication(application.id));
    onDeleted?.();
  }, "We couldn't delete that application. Please try again.");
  return (
    <ConfirmDialog
      title="Delete this application?"
      message={`Your notes, checklist and reminder for ${application.name} will be gone for good.`}
      confirmLabel="Delete"
      onConfirm={remove.run}
      onCancel={onClose}
    />
  );
}
