import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StatusBar,
  StyleSheet,
  useColorScheme,
  View,
} from 'react-native';
import { DARK, LIGHT } from '../assets/styles/theme';
import { MotionContext } from './MotionContext';
import { PaletteContext } from './PaletteContext';

interface Props {
  children: ReactNode;
}

/** Follows the phone's settings for dark mode and reduced motion. */
export function AppearanceProvider({ children }: Props): ReactElement {
  const dark = useColorScheme() === 'dark';
  const palette = dark ? DARK : LIGHT;
  const [reducedMotion, setReducedMotion] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
    const changes = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReducedMotion,
    );
    return () => changes.remove();
  }, []);

  return (
    <PaletteContext value={palette}>
      <MotionContext value={reducedMotion}>
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        <View style={[styles.page, { backgroundColor: palette.background }]}>
          {children}
        </View>
      </MotionContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
