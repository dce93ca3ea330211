import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { Icon } from './Icon';
import { Row } from './Row';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Tappable } from './Tappable';

interface Props extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: one wide target, and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...label }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      role="switch"
      aria-label={label.label}
      accessibilityHint={label.hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row gap="m">
        <RowLabel {...label} />
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            { backgroundColor: value ? palette.accent : palette.outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: palette.background }]}>
            {value && <Icon name="check" size={16} />}
          </View>
        </View>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: 15 },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
