import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or else its hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: Props): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {error !== undefined && (
        <Row gap="xs" align="flex-start">
          <Icon name="error-outline" tone="shortfall" />
          <AppText role="alert" variant="small" tone="shortfall" fill>
            {error}
          </AppText>
        </Row>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
