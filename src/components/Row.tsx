import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../assets/styles/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  wrap?: boolean;
  align?: 'center' | 'flex-start' | 'baseline';
}

export function Row({
  gap = 's',
  wrap,
  align = 'center',
  style,
  ...props
}: Props): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap: SPACE[gap], alignItems: align },
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
