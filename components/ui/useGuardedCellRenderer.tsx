import { useCallback, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a list whose `rowCount` can decrease. It drops the layout event of
 * a row that was removed after it was measured, for which FlashList 2.0.2 throws.
 */
export function useGuardedCellRenderer(rowCount: number) {
  const rowCountRef = useRef(rowCount);
  useLayoutEffect(() => {
    rowCountRef.current = rowCount;
  });
  return useCallback(
    ({ index, onLayout, ...props }: ViewProps & { index: number }) => (
      <View {...props} onLayout={(event) => index < rowCountRef.current && onLayout?.(event)} />
    ),
    [],
  );
}
