import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';

interface Props {
  title: string;
  text: string;
}

/** The title and one line at the top of a page. */
export function Intro({ title, text }: Props): ReactElement {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText tone="muted">{text}</AppText>
    </Column>
  );
}
