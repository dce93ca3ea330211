import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconSquare } from './IconSquare';
import { Row } from './Row';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  icon: IconName;
  value: string | null;
  placeholder?: string;
  invalid?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Shows a chosen date or list item, and opens its picker. */
export function Tile({
  label,
  icon,
  value,
  placeholder,
  invalid,
  onPress,
  onClear,
}: Props): ReactElement {
  const palette = usePalette();
  const clearable = value !== null && onClear !== undefined;

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Row
      style={[
        styles.tile,
        {
          backgroundColor: palette.background,
          borderColor: invalid ? palette.shortfall : palette.outline,
        },
      ]}
    >
      <Tappable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={open}
        style={styles.target}
      >
        <Row>
          <IconSquare name={icon} />
          <AppText tone={value === null ? 'muted' : 'text'} fill>
            {value ?? placeholder}
          </AppText>
          {!clearable && <Icon name="expand-more" tone="muted" size={24} />}
        </Row>
      </Tappable>
      {clearable && (
        <IconButton
          icon="close"
          tone="muted"
          label={`Clear ${label.toLowerCase()}`}
          onPress={onClear}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.field, borderWidth: 1 },
  target: { flex: 1, padding: SPACE.s },
});
