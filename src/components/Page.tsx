import type { ReactElement, ReactNode, RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { SPACE } from '../assets/styles/theme';
import { usePalette } from '../context/PaletteContext';
import { usePagePadding } from '../hooks/usePagePadding';

export interface PageProps {
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  scrollEvents?: Pick<ScrollViewProps, 'onScroll' | 'onLayout'>;
}

export function Page({
  children,
  footer,
  scrollRef,
  scrollEvents,
}: PageProps): ReactElement {
  const palette = usePalette();
  const padding = usePagePadding();
  const hasFooter = footer !== undefined;
  return (
    <View style={styles.page}>
      <ScrollView
        ref={scrollRef}
        {...scrollEvents}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          padding,
          hasFooter && styles.aboveFooter,
        ]}
      >
        {children}
      </ScrollView>
      {hasFooter && (
        <View style={[padding, styles.footer, { borderColor: palette.border }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.l },
  aboveFooter: { paddingBottom: SPACE.l },
  footer: {
    gap: SPACE.xs,
    paddingTop: SPACE.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
