export const datedEntries = {} as const;
