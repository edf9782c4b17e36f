import { create } from 'zustand';

/** The ids of the open sheets and dialogs, from bottom to top. */
export const useOverlays = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Returns the function that unregisters `overlayId`. */
export function registerOverlay(overlayId: string): () => void {
  useOverlays.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlays.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
}
