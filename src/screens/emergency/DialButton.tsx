import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import type { Dial } from '../../domain/emergency/dialling';
import { Dialler } from './Dialler';

interface Props extends Pick<ButtonProps, 'about' | 'look'> {
  dial: Dial;
}

const CALL = { label: 'Call', icon: 'call' } as const;
const TEXT = { label: 'Text', icon: 'sms' } as const;

export function DialButton({ dial, about, look }: Props): ReactElement {
  const { label, icon } = dial.keyword === undefined ? CALL : TEXT;
  return (
    <Dialler dial={dial}>
      {start => (
        <Button
          grow
          label={label}
          icon={icon}
          about={about}
          look={look}
          onPress={start}
        />
      )}
    </Dialler>
  );
}
