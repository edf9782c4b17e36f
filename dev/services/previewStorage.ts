import { createStore, del, entries, get, getMany, keys, set } from 'idb-keyval';

import { addFaultInjection } from '@/test/fakes/fakeStorage';

/** Uses IndexedDB, because localStorage holds only about 5 MB. */
export function createPreviewStorage(databaseName: string) {
  const store = createStore(databaseName, 'records');
  const writtenKeys = new Set<string>();
  const { storage, setFaults } = addFaultInjection({
    getAllKeys: () => keys<string>(store),
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItem(key, value) {
      writtenKeys.add(key);
      return set(key, value, store);
    },
    removeItem: (key) => del(key, store),
  });

  const controls = {
    setStorageFaults: setFaults,
    getStoredRecords: async () => Object.fromEntries(await entries<string, string>(store)),
    setStoredRecord: (key: string, value: string) => set(key, value, store),
    /** The keys that the app has written since the previous call. */
    takeWrittenKeys: () => {
      const result = [...writtenKeys];
      writtenKeys.clear();
      return result;
    },
  };
  return { storage, controls };
}
