import { DAY_MS } from '@/domain/localDate';
import { openCreatedSeriesLog } from '@/services/calendar/createdSeriesLog';
import { createFakeStorage } from '@/test/fakes/fakeStorage';
import fixture from '@/test/fixtures/storage/createdSeries.v1.json';

const KEY = 'createdSeries:7';

beforeEach(() => jest.useFakeTimers({ now: fixture.state.createdAtMs }));
afterEach(() => jest.useRealTimers());

test('reads and writes the version 1 format', async () => {
  const { storage, records } = createFakeStorage({ [KEY]: JSON.stringify(fixture) });
  const log = openCreatedSeriesLog(storage);
  expect([await log.isRecent('7'), await log.isRecent('8')]).toEqual([true, false]);
  await log.recordCreation('8');
  expect(JSON.parse(records.get('createdSeries:8'))).toEqual(fixture);
  jest.advanceTimersByTime(DAY_MS);
  expect(await log.isRecent('7')).toBe(false);
});

test('a series is recent after a failed write and during a failed read', async () => {
  const { storage, setFaults } = createFakeStorage();
  const log = openCreatedSeriesLog(storage);
  setFaults({ writePrefix: '' });
  await log.recordCreation('7');
  expect(await log.isRecent('7')).toBe(true);
  setFaults({ readPrefix: '' });
  expect(await log.isRecent('8')).toBe(true);
});

test('a corrupt record is backed up and restarts the day', async () => {
  const { storage, records } = createFakeStorage({ [KEY]: '{' });
  expect(await openCreatedSeriesLog(storage).isRecent('7')).toBe(true);
  expect(records.get(`backup:${KEY}:1`)).toBe('{');
  jest.advanceTimersByTime(DAY_MS);
  expect(await openCreatedSeriesLog(storage).isRecent('7')).toBe(false);
});

test('a record of a newer version is not overwritten', async () => {
  const text = '{"version":2,"state":{}}';
  const { storage, records } = createFakeStorage({ [KEY]: text });
  expect(await openCreatedSeriesLog(storage).isRecent('7')).toBe(true);
  expect(records.get(KEY)).toBe(text);
});
