// TODO: implement.
export function SchoolHolidaySettings() {
  return null;
}
