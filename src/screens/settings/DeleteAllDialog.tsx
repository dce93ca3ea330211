import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { deleteAllData } from '../../context/dataActions';
import { useStoreDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';

interface Props {
  onClose: () => void;
}

export function DeleteAllDialog({ onClose }: Props): ReactElement {
  const dispatch = useStoreDispatch();
  const remove = useTask(() => {
    onClose();
    return dispatch(deleteAllData());
  }, "We couldn't delete everything. Please try again.");
  return (
    <ConfirmDialog
      title="Delete all data?"
      message="Your profile, scans, applications, reminders and saved discounts will be gone for good. There is no backup."
      confirmLabel="Delete everything"
      onConfirm={remove.run}
      onCancel={onClose}
    />
  );
}
