import type { ReactElement } from 'react';
import type { Tone } from '../assets/styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
  strong?: boolean;
}

/** One small fact on a card. */
export function IconLine({
  icon,
  text,
  tone = 'muted',
  strong,
}: Props): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} tone={tone} size={19} />
      <AppText variant={strong ? 'label' : 'small'} tone={tone} fill>
        {text}
      </AppText>
    </Row>
  );
}
