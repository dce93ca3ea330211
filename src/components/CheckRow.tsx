import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { RowLabel } from './RowLabel';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({
  label,
  hint,
  checked,
  onChange,
}: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
    >
      <Row gap="m">
        <Icon
          name={checked ? 'check-box' : 'check-box-outline-blank'}
          tone={checked ? 'accent' : 'muted'}
          size={26}
        />
        <RowLabel label={label} hint={hint} />
      </Row>
    </Tappable>
  );
}
