import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../assets/styles/theme';
import { isSecondTap } from './doubleTap';

interface Props extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** A quick second tap is meant. It always is on a switch or checkbox. */
  repeatable?: boolean;
}

/** The base of every control: a thumb-sized target that shows a press and counts a double tap once. */
export function Tappable({
  role = 'button',
  repeatable = role !== 'button',
  onPress,
  style,
  ...props
}: Props): ReactElement {
  const ignoring = useRef(false);
  return (
    <Pressable
      {...props}
      role={role}
      onPressIn={({ nativeEvent, timeStamp }) => {
        ignoring.current = isSecondTap(
          { x: nativeEvent.pageX, y: nativeEvent.pageY, at: timeStamp },
          { repeatable },
        );
      }}
      onPress={() => {
        if (!ignoring.current) {
          onPress();
        }
        ignoring.current = false;
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
