import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../assets/styles/theme';
import { usePagePadding } from '../hooks/usePagePadding';

/** A page for a list that can be long: only the rows in view are drawn. */
export function ListPage<Item>(props: FlashListProps<Item>): ReactElement {
  const padding = usePagePadding();
  return (
    <FlashList
      contentContainerStyle={padding}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a change of filter scrolls to follow the row that was on top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.m },
  footer: { paddingTop: SPACE.l },
  gap: { height: SPACE.m },
});
