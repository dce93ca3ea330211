import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TintedTone } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  tone?: TintedTone;
}

export function IconSquare({ name, tone = 'accent' }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.square, { backgroundColor: palette.tints[tone] }]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 34,
    height: 34,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
