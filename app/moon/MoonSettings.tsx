// TODO: implement.
export function MoonSettings() {
  return null;
}
