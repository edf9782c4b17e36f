// TODO: implement.
export function useNotesLifecycle(): void {}
