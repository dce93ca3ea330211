import type { ReactElement } from 'react';
import { useOpenLink } from '../context/LinkOpener';
import { Button, type ButtonProps } from './Button';

interface Props extends Omit<ButtonProps, 'onPress' | 'icon'> {
  url: string;
}

/** Opens a web page in the browser. */
export function LinkButton({
  url,
  look = 'outlined',
  ...button
}: Props): ReactElement {
  const openLink = useOpenLink();
  return (
    <Button
      {...button}
      look={look}
      icon="open-in-new"
      onPress={() => openLink(url)}
    />
  );
}
