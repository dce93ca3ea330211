import { useHeaderHeight } from '@react-navigation/elements';
import { useRef, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  type ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page, type PageProps } from '../Page';
import { useFieldAboveKeyboard } from './useFieldAboveKeyboard';

/** A page whose focused field and footer stay clear of the keyboard. */
export function FormPage(props: PageProps): ReactElement {
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = props.scrollRef ?? ownScrollRef;
  const onScroll = useFieldAboveKeyboard(scrollRef);
  return (
    // Edge-to-edge Android does not shrink the window, so both platforms need the padding.
    // The keyboard covers the home bar, so the footer's room for that is given back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={styles.page}
    >
      <Page {...props} scrollRef={scrollRef} onScroll={onScroll} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
