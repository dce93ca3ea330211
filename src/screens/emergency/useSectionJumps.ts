import { useRef, type RefCallback, type RefObject } from 'react';
import {
  AccessibilityInfo,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { useReducedMotion } from '../../context/MotionContext';
import type { Section } from '../../domain/emergency/contacts';

/** How a section reports where it is. */
export interface SectionAnchor {
  onLayout: (event: LayoutChangeEvent) => void;
  headingRef: RefCallback<View>;
}

interface SectionJumps {
  scrollRef: RefObject<ScrollView | null>;
  anchor: (section: Section) => SectionAnchor;
  jumpTo: (section: Section) => void;
}

/** Takes both the page and the screen reader to a section. */
export function useSectionJumps(): SectionJumps {
  const reducedMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const offsets = useRef<Partial<Record<Section, number>>>({});
  const headings = useRef<Partial<Record<Section, View | null>>>({});
  return {
    scrollRef,
    anchor: section => ({
      onLayout(event) {
        offsets.current[section] = event.nativeEvent.layout.y;
      },
      headingRef(heading) {
        headings.current[section] = heading;
      },
    }),
    jumpTo(section) {
      scrollRef.current?.scrollTo({
        y: offsets.current[section],
        animated: !reducedMotion,
      });
      const heading = headings.current[section];
      if (heading) {
        AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
      }
    },
  };
}
