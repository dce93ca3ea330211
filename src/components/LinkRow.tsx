import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Tappable } from './Tappable';

interface Props extends RowLabelProps {
  onPress: () => void;
}

export function LinkRow({ onPress, ...label }: Props): ReactElement {
  return (
    <Tappable onPress={onPress}>
      <Row>
        <RowLabel {...label} />
        <Icon name="chevron-right" tone="muted" size={24} />
      </Row>
    </Tappable>
  );
}
