import { readHolidayCache, writeHolidayCache } from '@/services/holidays/holidayCache';

import { createFakeStorage } from '../fakes/fakeStorage';
import fixture from '../fixtures/storage/holidays.v1.json';

const GERMANY_2027 = { countryCode: 'DE', year: 2027 };
const KEY = 'holidays:DE:2027';

afterEach(() => jest.useRealTimers());

test('opens the version 1 fixture', async () => {
  const { storage } = createFakeStorage({ [KEY]: JSON.stringify(fixture) });
  expect(await readHolidayCache(storage, GERMANY_2027)).toEqual(fixture.state);
});

test.each([
  ['corrupt JSON', '{"version":1,'],
  ['an invalid row', JSON.stringify(fixture).replace('2027-01-06', '2027-13-06')],
  ['a newer version', JSON.stringify({ ...fixture, version: 2 })],
])('treats %s as a cache miss', async (_description, text) => {
  const { storage } = createFakeStorage({ [KEY]: text });
  expect(await readHolidayCache(storage, GERMANY_2027)).toBeUndefined();
});

test('keeps 40 records: the newest one and those nearest to the current year', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-06-01') });
  const { storage, records } = createFakeStorage({ settings: '{}' });
  await writeHolidayCache(storage, GERMANY_2027, fixture.state);
  for (let year = 2027; year <= 2077; year += 1) {
    await writeHolidayCache(storage, { countryCode: 'FR', year }, fixture.state);
  }
  const nearestKeys = Array.from({ length: 38 }, (_, index) => `holidays:FR:${2027 + index}`);
  expect([...records.keys()]).toEqual(['settings', KEY, ...nearestKeys, 'holidays:FR:2077']);
});
