import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface Props {
  items: readonly string[];
}

export function Bullets({ items }: Props): ReactElement {
  return (
    <Column gap="xs">
      {items.map(item => (
        <Row key={item} align="flex-start">
          <AppText aria-hidden tone="accent">
            •
          </AppText>
          <AppText fill>{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}
