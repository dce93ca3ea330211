import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../assets/styles/theme';
import { useReducedMotion } from '../context/MotionContext';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './AppText';

interface Props {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onDismiss, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  return (
    <Modal
      transparent
      aria-label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <View
        style={[
          styles.scrim,
          {
            backgroundColor: palette.scrim,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <ScrollView
          onAccessibilityEscape={onDismiss}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[
            styles.dialog,
            { backgroundColor: palette.card, borderColor: palette.border },
          ]}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title" centred>
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: 400,
    marginVertical: SPACE.l,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
  },
  content: {
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xl,
  },
});
