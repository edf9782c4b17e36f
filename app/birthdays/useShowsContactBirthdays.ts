// TODO: implement.
/** Whether birthday lines replace the events of the iOS Birthdays calendar. */
export function useShowsContactBirthdays(): boolean {
  return false;
}
