// TODO: implement.
export function useContactsSync(): void {}
