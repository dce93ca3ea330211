import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../assets/styles/theme';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
  strong?: boolean;
  /** More detail, lined up under the text. */
  children?: ReactNode;
}

/** One small fact on a card. */
export function IconLine({
  icon,
  text,
  tone = 'muted',
  strong,
  children,
}: Props): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} tone={tone} size={19} />
      <Column fill>
        <AppText variant={strong ? 'label' : 'small'} tone={tone}>
          {text}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}
