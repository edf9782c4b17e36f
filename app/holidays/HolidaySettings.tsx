// TODO: implement.
export function HolidaySettings() {
  return null;
}
