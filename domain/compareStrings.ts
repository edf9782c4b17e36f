/** Compares code units, because `localeCompare` in Hermes crosses into native code on each call. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
