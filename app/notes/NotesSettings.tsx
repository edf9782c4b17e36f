// TODO: implement.
export function NotesSettings() {
  return null;
}
