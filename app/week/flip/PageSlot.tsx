import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWeekView } from '@/app/week/WeekViewContext';
import { getInertProps } from '@/components/inertProps';

import type { PageSide } from './flipGeometry';

/** Keeps `zIndex` positive for the week index of every four-digit year. */
const BASE_Z_INDEX = 500_000;

export const IsWeekDisplayedContext = createContext(true);

interface PageSlotProps {
  side: PageSide;
  weekIndex: number;
  children: ReactNode;
}

/** Stacks pages as in a book: later weeks on top in the first half, earlier ones in the second. */
export function PageSlot({ side, weekIndex, children }: PageSlotProps) {
  const { isLandscape } = useWeekView().layout;
  const isDisplayed = use(IsWeekDisplayedContext);
  const zIndex = BASE_Z_INDEX + (side === 'first' ? weekIndex : -weekIndex);
  return (
    <View
      style={[
        isLandscape ? styles.landscape : styles.portrait,
        styles[side],
        !isDisplayed && styles.hidden,
        { zIndex },
      ]}
      {...getInertProps(!isDisplayed)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { position: 'absolute', width: '100%', height: '50%' },
  landscape: { position: 'absolute', width: '50%', height: '100%' },
  first: { top: 0, left: 0 },
  second: { bottom: 0, right: 0 },
  hidden: { pointerEvents: 'none' },
});
