import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role,
  checked,
  icon,
}: Props): ReactElement {
  const palette = usePalette();
  const colours = checked
    ? { backgroundColor: palette.accent, borderColor: palette.accent }
    : { backgroundColor: palette.card, borderColor: palette.outline };
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, colours]}>
        {icon && (
          <Icon name={icon} size={18} tone={checked ? 'onAccent' : 'accent'} />
        )}
        <AppText
          variant="label"
          tone={checked ? 'onAccent' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
