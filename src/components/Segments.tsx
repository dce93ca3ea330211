import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Tappable } from './Tappable';

interface Props<Value> extends ChoiceProps<Value> {
  /** For a choice that has no effect yet, such as the period of a blank amount. */
  quiet?: boolean;
}

export function Segments<Value>({
  label,
  choices,
  value,
  onChange,
  quiet,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const chosenFill = quiet
    ? { backgroundColor: palette.background, borderColor: palette.outline }
    : { backgroundColor: palette.accent };
  const chosenTone = quiet ? 'text' : 'onAccent';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.tints.muted }]}
    >
      {choices.map(choice => {
        const checked = choice.value === value;
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-checked={checked}
            // VoiceOver does not read a group's name.
            accessibilityHint={label}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.segment, checked && chosenFill]}>
              <AppText
                variant="label"
                tone={checked ? chosenTone : 'muted'}
                centred
              >
                {choice.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    borderRadius: RADIUS.field,
  },
  target: { flexGrow: 1, minHeight: 50, paddingVertical: 4 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
