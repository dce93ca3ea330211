import { useHeaderHeight } from '@react-navigation/elements';
import { useCallback, useRef, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  type ScrollView,
  type TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page, type PageProps } from '../Page';
import { KeepInViewContext, revealField } from './revealField';

/** A page whose focused field and footer stay clear of the keyboard. */
export function FormPage(props: Omit<PageProps, 'scrollEvents'>): ReactElement {
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = props.scrollRef ?? ownScrollRef;
  const scrolled = useRef(0);
  const lastFocused = useRef<TextInput | null>(null);

  const keepInView = useCallback(
    (field: TextInput | null) => {
      lastFocused.current = field;
      revealField(field, scrollRef.current, scrolled);
    },
    [scrollRef],
  );

  const scrollEvents: PageProps['scrollEvents'] = {
    // The page is laid out again when the keyboard shortens it.
    onLayout: () => keepInView(lastFocused.current),
    onScroll(event) {
      scrolled.current = event.nativeEvent.contentOffset.y;
    },
  };

  return (
    // Edge-to-edge Android does not shrink the window, so both platforms need the padding.
    // The keyboard covers the home bar, so the footer's room for that is given back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={styles.page}
    >
      <KeepInViewContext value={keepInView}>
        <Page {...props} scrollRef={scrollRef} scrollEvents={scrollEvents} />
      </KeepInViewContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
