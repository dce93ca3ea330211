import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../assets/styles/theme';
import { AppText } from '../components/AppText';
import { Tappable } from '../components/Tappable';

interface Props {
  label: string;
  onPress: () => void;
}

export function HeaderButton({ label, onPress }: Props): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.button}>
      {/* The system's header does not grow with the text size. */}
      <AppText variant="strong" tone="accent" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACE.l },
});
