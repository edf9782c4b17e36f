let pendingCallbacks = new Set<() => void>();

function runPendingCallbacks(): void {
  const callbacks = pendingCallbacks;
  pendingCallbacks = new Set();
  callbacks.forEach((callback) => callback());
}

/** The callbacks of one frame run in one task, so React batches their updates. */
export function runAfterNextFrame(callback: () => void): void {
  if (pendingCallbacks.size === 0) requestAnimationFrame(() => setTimeout(runPendingCallbacks));
  pendingCallbacks.add(callback);
}
