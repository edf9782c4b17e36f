import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SPACING } from '@/constants/layout';

import { useGuardedCellRenderer } from './useGuardedCellRenderer';

/** By default FlashList keeps the first visible row in view, which hides rows inserted above it. */
const SCROLL_ANCHORING = { disabled: true };

function RowSeparator() {
  return <View style={styles.separator} />;
}

/**
 * A virtualized list of cards. It unmounts its rows while it has no height, because on a screen with
 * `display: none` FlashList measures every row as 0 high and then mounts them all.
 */
export function RowList<Item>({
  ref,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const cellRenderer = useGuardedCellRenderer(props.data?.length ?? 0);
  const [hasHeight, setHasHeight] = useState(true);
  const [scrollIndex, setScrollIndex] = useState(props.initialScrollIndex);
  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(
    ref,
    () => listRef.current,
  );

  function updateVisibility({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height === 0 && listRef.current)
      setScrollIndex(listRef.current.getFirstVisibleIndex());
    setHasHeight(layout.height > 0);
  }

  return (
    <View style={styles.container}>
      {/* The first child, so that its layout event precedes those of the rows. */}
      <View style={styles.heightProbe} onLayout={updateVisibility} />
      {hasHeight && (
        <FlashList
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          ItemSeparatorComponent={RowSeparator}
          CellRendererComponent={cellRenderer}
          {...props}
          ref={listRef}
          initialScrollIndex={scrollIndex && props.data?.[scrollIndex] ? scrollIndex : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  heightProbe: { position: 'absolute', width: 1, height: '100%' },
  separator: { height: SPACING.small },
});
