import { useLayoutEffect, useReducer, useRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { Size } from './weekLayout';

/** A covered screen may measure as empty; it keeps its previous size. */
function reduceSize(size: Size | undefined, measuredSize: Size): Size | undefined {
  const width = Math.round(measuredSize.width);
  const height = Math.round(measuredSize.height);
  const isUnchanged = width === size?.width && height === size.height;
  return isUnchanged || width === 0 || height === 0 ? size : { width, height };
}

/** Measures the view that receives `viewProps`, for the first time before it is painted. */
export function useMeasuredSize() {
  const ref = useRef<View>(null);
  const [size, setSize] = useReducer(reduceSize, undefined);
  useLayoutEffect(() => {
    if (ref.current) setSize(ref.current.getBoundingClientRect());
  }, []);
  return {
    size,
    viewProps: { ref, onLayout: (event: LayoutChangeEvent) => setSize(event.nativeEvent.layout) },
  };
}
