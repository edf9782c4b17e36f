let isPanning = false;

export function startPanGuard(): void {
  isPanning = true;
}

/** The press arrives in the same task as the release. */
export function endPanGuard(): void {
  setTimeout(() => (isPanning = false));
}

/** A mouse pan that starts on a `Pressable` also presses it on release. */
export function ignoreDuringPan<Value = void>(
  action: (value: Value) => void,
): (value: Value) => void {
  return (value) => {
    if (!isPanning) action(value);
  };
}
