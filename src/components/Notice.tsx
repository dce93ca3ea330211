import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, type TintedTone } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props {
  text: string;
  tone?: TintedTone;
  icon?: IconName;
  /** For a notice that answers something the student has just done. */
  announced?: boolean;
  /** Buttons that act on the notice. */
  children?: ReactNode;
}

export function Notice({
  text,
  tone = 'accent',
  icon = 'info-outline',
  announced,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  useAnnouncement(announced ? text : undefined);
  return (
    <Column
      gap="s"
      style={[styles.notice, { backgroundColor: palette.tints[tone] }]}
    >
      <Row align="flex-start">
        <Icon name={icon} tone={tone} />
        <AppText variant="small" fill>
          {text}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.m, borderRadius: RADIUS.field },
});
