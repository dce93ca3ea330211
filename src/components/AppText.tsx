import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE, type Tone } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
  /** In a row, takes the spare width and wraps inside it. */
  fill?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  fill,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...props}
      style={[
        TYPE[variant],
        { color: palette[tone] },
        centred && styles.centred,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
});
