import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../assets/styles/theme';

/** Rows need no gap between them: a chip's touch target is taller than its outline. */
export function ChipRow(props: ViewProps): ReactElement {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
});
