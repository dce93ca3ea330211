import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { RADIUS, SPACE } from '../assets/styles/theme';
import { useReducedMotion } from '../context/MotionContext';
import { usePalette } from '../context/PaletteContext';
import { Icon } from './Icon';

interface Props {
  /** Should ask before deleting: the row slides back either way. */
  onDelete: () => void;
  children: ReactNode;
}

const FAR_ENOUGH = 80;
const SLOP = 12;

export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const palette = usePalette();
  const reducedMotion = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);

  const swipe = usePanGesture({
    testID: 'swipe-to-delete',
    // Leftwards only, leaving the list its scroll and iOS its swipe back.
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => setSwiping(true),
    onUpdate: ({ translationX }) => offset.setValue(Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) => {
      setSwiping(false);
      Animated.timing(offset, {
        toValue: 0,
        duration: reducedMotion ? 0 : 180,
        useNativeDriver: false,
      }).start();
      if (!canceled && translationX <= -FAR_ENOUGH) {
        onDelete();
      }
    },
  });

  return (
    <View>
      <View style={[styles.underneath, { backgroundColor: palette.shortfall }]}>
        <Icon name="delete-outline" tone="onAccent" size={28} />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          <View style={swiping && styles.untappable}>{children}</View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  // So that the end of a swipe is not also a tap on the row.
  untappable: { pointerEvents: 'none' },
  // Inset, so that no red shows around the card's corners.
  underneath: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    borderRadius: RADIUS.card,
  },
});
