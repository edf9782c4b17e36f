import { create } from 'zustand';

import { MESSAGE_TIMEOUT_MS, UNDO_TIMEOUT_MS } from '@/constants/durations';

/** Exactly one of `onUndo` and `onExpire` is called, once. */
interface UndoOffer {
  message: string;
  onUndo: () => void;
  /** Called on timeout, when another offer replaces this one, or by `expireUndoOffer`. */
  onExpire?: () => void;
}

/** A message has its own slot, so that it never cancels an undo offer. */
export const useSnackbar = create<{ undoOffer?: UndoOffer; message?: string }>(() => ({}));

let undoTimer: ReturnType<typeof setTimeout> | undefined;
let messageTimer: ReturnType<typeof setTimeout> | undefined;

function takeUndoOffer(): UndoOffer | undefined {
  const { undoOffer } = useSnackbar.getState();
  clearTimeout(undoTimer);
  useSnackbar.setState({ undoOffer: undefined });
  return undoOffer;
}

export function offerUndo(undoOffer: UndoOffer): void {
  expireUndoOffer();
  useSnackbar.setState({ undoOffer });
  undoTimer = setTimeout(expireUndoOffer, UNDO_TIMEOUT_MS);
}

export function acceptUndoOffer(): void {
  takeUndoOffer()?.onUndo();
}

export function expireUndoOffer(): void {
  takeUndoOffer()?.onExpire?.();
}

export function showMessage(message: string): void {
  clearTimeout(messageTimer);
  useSnackbar.setState({ message });
  messageTimer = setTimeout(dismissMessage, MESSAGE_TIMEOUT_MS);
}

export function dismissMessage(): void {
  clearTimeout(messageTimer);
  useSnackbar.setState({ message: undefined });
}
