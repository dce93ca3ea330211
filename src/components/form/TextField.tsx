import {
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { Verdict } from '../../domain/validation';
import { Labelled } from '../Labelled';
import { Row } from '../Row';
import { TextBox, type TextBoxProps } from '../TextBox';
import { KeepInViewContext } from './revealField';

export interface TextFieldProps extends TextBoxProps {
  /** The field's path in the surrounding form. */
  name: string;
  check: (typed: string) => Verdict;
  hint?: string;
  /** The field that the keyboard's next key moves to. */
  next?: string;
  /** A control that belongs with the field. It drops below when there is no room. */
  beside?: ReactNode;
}

export function TextField({
  name,
  check,
  hint,
  next,
  beside,
  ...box
}: TextFieldProps): ReactElement {
  const { setFocus, trigger } = useFormContext();
  const { field, fieldState } = useController({
    name,
    rules: { validate: typed => check(typed) },
  });

  const keepInView = useContext(KeepInViewContext);
  const input = useRef<TextInput | null>(null);

  // The form focuses its first bad field, and this brings the message into view too.
  useEffect(() => {
    if (fieldState.invalid && input.current?.isFocused()) {
      keepInView(input.current);
    }
  }, [fieldState.invalid, keepInView]);

  function change(typed: string): void {
    field.onChange(typed);
    if (fieldState.invalid) {
      trigger(name);
    }
  }

  return (
    <Labelled label={box.label} hint={hint} error={fieldState.error?.message}>
      <Row wrap>
        <View style={styles.box}>
          <TextBox
            ref={instance => {
              input.current = instance;
              field.ref(instance);
            }}
            onFocus={() => keepInView(input.current)}
            value={field.value}
            onChangeText={change}
            invalid={fieldState.invalid}
            accessibilityHint={fieldState.error?.message ?? hint}
            {...returnKey(
              box.multiline,
              next === undefined ? undefined : () => setFocus(next),
            )}
            {...box}
          />
        </View>
        {beside !== undefined && <View style={styles.beside}>{beside}</View>}
      </Row>
    </Labelled>
  );
}

// iOS adds a return key to its number pads only when one is named.
function returnKey(
  multiline: boolean | undefined,
  focusNext: (() => void) | undefined,
): Partial<TextBoxProps> {
  if (focusNext) {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: focusNext,
    };
  }
  return multiline ? {} : { returnKeyType: 'done' };
}

const styles = StyleSheet.create({
  box: { flexGrow: 3, flexBasis: 104 },
  beside: { flexGrow: 1, maxWidth: '100%' },
});
