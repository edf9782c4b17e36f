// TODO: implement.
export type HolidayProvider = object;
