import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS, RADIUS, SPACE } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';

export interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const restingColour = focused ? palette.accent : palette.outline;
  const borderColor = invalid ? palette.shortfall : restingColour;
  return (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        {
          borderColor,
          outlineColor: borderColor,
          backgroundColor: palette.background,
        },
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        {...input}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { color: palette.text },
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACE.m,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACE.m,
    paddingLeft: 0,
    paddingRight: SPACE.s,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
});
