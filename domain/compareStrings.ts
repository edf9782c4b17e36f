/** Compares code units, because `localeCompare` in Hermes crosses into native code on each call. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Returns a sorted copy of `items`. Calls `getSortKey` once per item. */
export function sortByKey<Item>(
  items: readonly Item[],
  getSortKey: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, sortKey: getSortKey(item) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}
