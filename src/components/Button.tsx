import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one filled button: its main action. */
  look?: 'filled' | 'outlined' | 'plain';
  tone?: 'accent' | 'shortfall';
  icon?: IconName;
  /** Tells a screen reader which item a repeated button belongs to. */
  about?: string;
  busy?: boolean;
  /** In a row, shares out the spare width. */
  grow?: boolean;
  repeatable?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'filled',
  tone = 'accent',
  icon,
  about,
  busy,
  grow,
  repeatable,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const labelTone = look === 'filled' ? 'onAccent' : tone;
  return (
    <Tappable
      // Without a label of its own, TalkBack goes on calling the button "busy".
      aria-label={label}
      accessibilityHint={about}
      repeatable={repeatable}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[
        styles.button,
        look === 'plain' ? styles.plain : { borderColor: palette[tone] },
        look === 'filled' && { backgroundColor: palette[tone] },
        grow && styles.grow,
      ]}
    >
      {icon && <Icon name={icon} tone={labelTone} />}
      <AppText variant="strong" tone={labelTone} centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
  plain: { paddingHorizontal: SPACE.s, borderWidth: 0 },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
