export const schoolHolidays = {} as const;
