import { create } from 'zustand';

export interface DialogChoice<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
  /** The default for the first choice is `confirm-button`. */
  testID?: string;
}

interface DialogOptions<Value> {
  title: string;
  message?: string;
  /** The first choice is the primary one. Without choices the dialog is a notice. */
  choices?: DialogChoice<Value>[];
  /** Replaces "Cancel", or "OK" in a notice. */
  dismissLabel?: string;
}

interface DialogRequest extends DialogOptions<unknown> {
  /** Closes the dialog. `choiceIndex` is undefined for a dismissal. */
  close: (choiceIndex?: number) => void;
}

/** The first request is displayed; the others wait. */
export const useDialogQueue = create<{ requests: DialogRequest[] }>(() => ({ requests: [] }));

/** Resolves to the value of the selected choice, or to undefined if the dialog is dismissed. */
export function showDialog<Value>(options: DialogOptions<Value>): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const request: DialogRequest = {
      ...options,
      close(choiceIndex) {
        useDialogQueue.setState(({ requests }) => ({
          requests: requests.filter((queuedRequest) => queuedRequest !== request),
        }));
        resolve(choiceIndex === undefined ? undefined : options.choices?.[choiceIndex]?.value);
      },
    };
    useDialogQueue.setState(({ requests }) => ({ requests: [...requests, request] }));
  });
}
