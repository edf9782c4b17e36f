import { BORDER_RADIUS, MAX_CONTENT_WIDTH } from '@/constants/layout';

import { createStylesHook } from './theme';

export const useSharedStyles = createStylesHook((theme) => ({
  /** The surface of list rows and form rows. */
  card: {
    backgroundColor: theme.surface,
    borderColor: theme.strongTint,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS,
  },
  pressed: { opacity: 0.65 },
  fill: { flex: 1 },
  /** Limits the width of content in a wide window and centres it. */
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
