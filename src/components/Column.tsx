import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../assets/styles/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** In a row, takes the spare width. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: Props): ReactElement {
  return (
    <View
      {...props}
      style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
