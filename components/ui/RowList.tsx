import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

/** By default FlashList keeps the first visible row in view, which hides rows inserted above it. */
const SCROLL_ANCHORING = { disabled: true };

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards. */
export function RowList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ItemSeparatorComponent={RowSeparator}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: SPACING.small } });
