import { Fragment, useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, type NativeScrollEvent, type ScrollView } from 'react-native';

import { useTheme } from '@/components/theme/theme';
import { ScrollColumn } from '@/components/ui/ScrollColumn';

/** Lower bounds, so that the first page is taller than the list and can be scrolled. */
const ROW_PADDING = 26;
const ROW_TEXT_HEIGHT = 40;
const SCREEN_FRAME_HEIGHT = 120;

interface PagedRowsProps {
  /** A new value returns to the first page and scrolls to the top. */
  resetKey: string;
  header: ReactNode;
  /** Returns at most `rowLimit` rows. */
  renderRows: (rowLimit: number) => ReactNode[];
}

/**
 * Renders one screen of rows, and one more whenever the end comes into reach. Rows are keyed by index
 * and never measured, so a keystroke only updates their text, which a virtualized list cannot do.
 */
export function PagedRows({ resetKey, header, renderRows }: PagedRowsProps) {
  const rowHeight = ROW_PADDING + ROW_TEXT_HEIGHT * useTheme().fontScale;
  const pageRowCount = Math.ceil((useWindowDimensions().height - SCREEN_FRAME_HEIGHT) / rowHeight);
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrolledRef = useRef(false);
  const [paging, setPaging] = useState({ resetKey, pageCount: 1 });
  if (paging.resetKey !== resetKey && paging.pageCount > 1) setPaging({ resetKey, pageCount: 1 });
  const rowLimit = paging.pageCount * pageRowCount;
  const rows = renderRows(rowLimit);

  useEffect(() => {
    if (isScrolledRef.current) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    isScrolledRef.current = contentOffset.y > 0;
    const isNearEnd = contentSize.height - contentOffset.y < 3 * layoutMeasurement.height;
    if (isNearEnd && rows.length === rowLimit)
      setPaging({ resetKey, pageCount: paging.pageCount + 1 });
  }

  return (
    <ScrollColumn
      ref={scrollViewRef}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
    >
      {header}
      {rows.map((row, rowIndex) => (
        <Fragment key={rowIndex}>{row}</Fragment>
      ))}
    </ScrollColumn>
  );
}
