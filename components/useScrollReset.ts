import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** Returns the ref for a `RowList` that scrolls to its top whenever `resetKey` changes. */
export function useScrollReset<Item>(resetKey: string) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);
  return listRef;
}
