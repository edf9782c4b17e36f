// TODO: implement.
export function useDraftRecovery(): void {}
