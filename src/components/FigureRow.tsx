import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE, type Tone } from '../assets/styles/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  detail?: string;
  figure: string;
  tone?: Tone;
  total?: boolean;
}

// With less room than this, the figure drops below its label.
const NARROWEST_LABEL = 100;

/** A label and its amount, read out together. */
export function FigureRow({
  label,
  detail,
  figure,
  tone,
  total,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.label, { flexBasis: NARROWEST_LABEL * fontScale }]}>
        <AppText variant={total ? 'strong' : 'body'}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      <AppText
        variant={total ? 'heading' : 'strong'}
        tone={tone}
        style={styles.figure}
      >
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  label: { flexGrow: 1, flexShrink: 1 },
  figure: { flexShrink: 1 },
});
