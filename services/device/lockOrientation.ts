import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/** Android's `sw600dp` threshold. Every iPad is above it and every iPhone below it. */
const TABLET_MIN_SHORT_SIDE = 600;

/** Locks a phone to portrait and a tablet to landscape. */
export async function lockOrientation(screen: { width: number; height: number }): Promise<void> {
  const isTablet = Math.min(screen.width, screen.height) >= TABLET_MIN_SHORT_SIDE;
  try {
    await lockAsync(isTablet ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP);
  } catch {
    // The OS may refuse the lock. The layout follows the window size in either case.
  }
}
