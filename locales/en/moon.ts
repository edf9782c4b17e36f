export const moon = {} as const;
