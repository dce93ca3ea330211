import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is lost for good. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <AppText tone="muted" centred>
        {message}
      </AppText>
      <Button label={confirmLabel} tone="shortfall" onPress={onConfirm} />
      <Button label={cancelLabel} look="outlined" onPress={onCancel} />
    </Dialog>
  );
}
