import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../assets/styles/theme';

interface Props extends ViewProps {
  centred?: boolean;
}

/** Rows need no gap between them: a chip's touch target is taller than its outline. */
export function ChipRow({ centred, ...props }: Props): ReactElement {
  return <View {...props} style={[styles.row, centred && styles.centred]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  centred: { justifyContent: 'center' },
});
