import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface Props {
  items: readonly string[];
  small?: boolean;
}

export function Bullets({ items, small }: Props): ReactElement {
  const text = small ? ({ variant: 'small', tone: 'muted' } as const) : {};
  return (
    <Column gap="xs">
      {items.map(item => (
        <Row key={item} align="flex-start">
          <AppText aria-hidden {...text}>
            •
          </AppText>
          <AppText fill {...text}>
            {item}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
