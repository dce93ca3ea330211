import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type TintedTone } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone?: TintedTone;
}

export function Tag({ label, tone = 'muted' }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tag, { backgroundColor: palette.tints[tone] }]}>
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: 8,
  },
});
