import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle: string;
}

/** The top of a card that opens another screen. */
export function CardTitle({ title, subtitle }: Props): ReactElement {
  return (
    <Row align="flex-start">
      <Column fill>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="small" tone="muted">
          {subtitle}
        </AppText>
      </Column>
      <Icon name="chevron-right" tone="muted" size={24} />
    </Row>
  );
}
