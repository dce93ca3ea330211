import type { ReactElement } from 'react';
import { Button } from './Button';
import type { ChoiceProps } from './choice';
import { ChoiceChips } from './ChoiceChips';
import { Dialog } from './Dialog';

interface Props<Value> extends ChoiceProps<Value> {
  onClose: () => void;
}

/** Asks for one choice, and closes as soon as it is made. */
export function ChoiceDialog<Value>({
  onChange,
  onClose,
  ...choices
}: Props<Value>): ReactElement {
  function choose(value: Value): void {
    onClose();
    onChange(value);
  }

  return (
    <Dialog title={choices.label} onDismiss={onClose}>
      <ChoiceChips centred {...choices} onChange={choose} />
      <Button label="Cancel" look="plain" onPress={onClose} />
    </Dialog>
  );
}
