import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page, type PageProps } from '../Page';

/** A page whose focused field and footer stay clear of the keyboard. */
export function FormPage(props: PageProps): ReactElement {
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not shrink the window, so both platforms need the padding.
    // The keyboard covers the home bar, so the footer's room for that is given back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={styles.page}
    >
      <Page {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
