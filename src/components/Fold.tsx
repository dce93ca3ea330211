import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  /** Tells a screen reader what a repeated label unfolds. */
  about?: string;
  children: ReactNode;
}

export function Fold({ label, about, children }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-expanded={open}
        accessibilityHint={about}
        onPress={() => setOpen(!open)}
      >
        <Row>
          <AppText variant="strong" tone="accent" fill>
            {label}
          </AppText>
          <Icon name={open ? 'expand-less' : 'expand-more'} size={24} />
        </Row>
      </Tappable>
      {open && children}
    </>
  );
}
