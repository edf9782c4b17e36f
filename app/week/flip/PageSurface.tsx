import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { PAGE_BORDER_WIDTH, PAGE_RADIUS } from '@/app/week/weekLayout';
import { getInertProps } from '@/components/inertProps';
import { createStylesHook } from '@/components/theme/theme';

/** The index of the displayed week, and of the week that was displayed when the last flip ended. */
export const OpenWeekContext = createContext({ displayedIndex: 0, settledIndex: 0 });

interface PageSurfaceProps {
  weekIndex: number;
  outerEdge: 'top' | 'bottom' | 'left' | 'right';
  children: ReactNode;
}

/** The paper of a page. Assistive technology reaches only the pages of the displayed week. */
export function PageSurface({ weekIndex, outerEdge, children }: PageSurfaceProps) {
  const styles = useStyles();
  const { displayedIndex, settledIndex } = use(OpenWeekContext);
  return (
    <View
      style={[styles.surface, styles[outerEdge]]}
      // A change of `inert` restyles every descendant, so it waits for the end of the flip.
      {...getInertProps(weekIndex !== settledIndex)}
      aria-hidden={weekIndex !== displayedIndex}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  surface: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderWidth: PAGE_BORDER_WIDTH,
  },
  top: {
    borderBottomWidth: 0,
    borderTopLeftRadius: PAGE_RADIUS,
    borderTopRightRadius: PAGE_RADIUS,
  },
  bottom: {
    borderTopWidth: 0,
    borderBottomLeftRadius: PAGE_RADIUS,
    borderBottomRightRadius: PAGE_RADIUS,
  },
  left: {
    borderRightWidth: 0,
    borderTopLeftRadius: PAGE_RADIUS,
    borderBottomLeftRadius: PAGE_RADIUS,
  },
  right: {
    borderLeftWidth: 0,
    borderTopRightRadius: PAGE_RADIUS,
    borderBottomRightRadius: PAGE_RADIUS,
  },
}));
