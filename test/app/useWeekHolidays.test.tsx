import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useWeekHolidays } from '@/app/holidays/useWeekHolidays';
import { createQueryClient } from '@/app/shell/createQueryClient';
import { FormattersContext } from '@/components/useFormatters';
import { DAY_MS, MINUTE_MS } from '@/domain/localDate';
import { createFormatters } from '@/locales/formatters';
import { createHolidayProvider } from '@/services/holidays/createHolidayProvider';
import { ServicesContext } from '@/services/Services';
import { updateSettings } from '@/stores/settings';

import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakeStorage } from '../fakes/fakeStorage';
import fixture from '../fixtures/storage/holidays.v1.json';
import { buildJsonResponse, buildV4Row, FAILED_RESPONSES } from '../support/nagerResponses';

const CACHE = { 'holidays:DE:2027': JSON.stringify(fixture) };
const { fetchedAtMs } = fixture.state;
/** The cache has Epiphany in this week. */
const WEEK_START = '2027-01-04';
const FRESH_RESPONSE = buildJsonResponse([buildV4Row('2027-01-05', 'Fresh')]);

function createHarness(getV4Response, storedRecords = {}, language = 'en') {
  const network = createFakeNetwork((url) =>
    url.includes('/v4/') ? getV4Response(url) : { status: 404 },
  );
  const fakeStorage = createFakeStorage(storedRecords);
  const services = {
    storage: fakeStorage.storage,
    holidayProvider: createHolidayProvider(network.modules),
  };
  const queryClient = createQueryClient();
  const formatters = createFormatters(language, 'h24');
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <FormattersContext value={formatters}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </FormattersContext>
    </ServicesContext>
  );

  async function mountWeek(weekStart = WEEK_START) {
    const results = [];
    renderHook(() => results.push(useWeekHolidays(weekStart)), { wrapper });
    await advanceTime(1);
    return { results, getNames: () => results.at(-1).map(({ name }) => name) };
  }
  return { ...network, ...fakeStorage, mountWeek };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await advanceTime(1);
}

beforeEach(() => {
  jest.useFakeTimers({ now: fetchedAtMs + 30 * DAY_MS });
  updateSettings({ holidaysOn: true, holidayCountry: 'DE', holidaySubdivision: 'DE-BY' });
});

test('returns the public and bank holidays of the week and the subdivision', async () => {
  const response = buildJsonResponse([
    buildV4Row('2027-01-03', 'Previous week'),
    buildV4Row('2027-01-04', 'Bank', { holidayTypes: ['Bank'] }),
    buildV4Row('2027-01-05', 'Observance', { holidayTypes: ['Observance'] }),
    buildV4Row('2027-01-06', 'Saxony', { subdivisionCodes: ['DE-SN'] }),
    buildV4Row('2027-01-10', 'Bavaria', { subdivisionCodes: ['DE-BY'] }),
    buildV4Row('2027-01-11', 'Next week'),
  ]);
  const week = await createHarness(() => response).mountWeek();
  expect(week.getNames()).toEqual(['Bank', 'Bavaria']);
});

test('loads both years of a week across New Year, with German names from v4', async () => {
  const getResponse = (url) =>
    buildJsonResponse([
      url.endsWith('2027')
        ? buildV4Row('2027-12-26', "St. Stephen's Day")
        : buildV4Row('2028-01-01', "New Year's Day"),
    ]);
  const { results } = await createHarness(getResponse, {}, 'de').mountWeek('2027-12-26');
  expect(results.at(-1)).toEqual([
    { date: '2027-12-26', name: 'Zweiter Weihnachtstag', alternativeNames: ["St. Stephen's Day"] },
    { date: '2028-01-01', name: 'Neujahr', alternativeNames: ["New Year's Day"] },
  ]);
});

test.each([{ holidaysOn: false }, { holidayCountry: undefined }])(
  'reads nothing with the settings %o',
  async (settings) => {
    updateSettings(settings);
    const { mountWeek, storage, requestedUrls } = createHarness(() => FRESH_RESPONSE, CACHE);
    const getItem = jest.spyOn(storage, 'getItem');
    expect((await mountWeek()).results).toEqual([[]]);
    expect(getItem).not.toHaveBeenCalled();
    expect(requestedUrls).toEqual([]);
  },
);

test('gives a later week its holidays in a single render, without a request', async () => {
  const { mountWeek, requestedUrls } = createHarness(() => FRESH_RESPONSE);
  expect((await mountWeek('2027-01-11')).results).toEqual([[]]);
  expect((await mountWeek()).results).toMatchObject([[{ name: 'Fresh' }]]);
  expect(requestedUrls).toHaveLength(2);
});

test('keeps the identity of a result whose content is unchanged', async () => {
  const { results } = await createHarness(() => FRESH_RESPONSE).mountWeek();
  const previousResult = results.at(-1);
  act(() => updateSettings({ holidaySubdivision: 'DE-SN' }));
  expect(results.at(-1)).toBe(previousResult);
});

test('uses the cache for 30 days and then refreshes it', async () => {
  jest.setSystemTime(fetchedAtMs + 30 * DAY_MS - MINUTE_MS);
  const { mountWeek, requestedUrls, records } = createHarness(() => FRESH_RESPONSE, CACHE);
  const week = await mountWeek();
  await returnToForeground();
  expect([week.getNames(), requestedUrls]).toEqual([['Epiphany'], []]);

  await advanceTime(MINUTE_MS);
  await returnToForeground();
  expect(week.getNames()).toEqual(['Fresh']);
  expect(records.get('holidays:DE:2027')).toContain('Fresh');
});

test('refreshes a cache whose timestamp is in the future', async () => {
  jest.setSystemTime(fetchedAtMs - DAY_MS);
  const week = await createHarness(() => FRESH_RESPONSE, CACHE).mountWeek();
  expect(week.getNames()).toEqual(['Fresh']);
});

test('shows an expired cache during the request and after its timeout', async () => {
  const { mountWeek, records } = createHarness(() => new Promise(() => {}), CACHE);
  const week = await mountWeek();
  expect(week.getNames()).toEqual(['Epiphany']);
  await advanceTime(10_000);
  expect(week.getNames()).toEqual(['Epiphany']);
  expect(Object.fromEntries(records)).toEqual(CACHE);
});

test.each(FAILED_RESPONSES)('keeps an expired cache after %s', async (_description, response) => {
  const { mountWeek, records, requestedUrls } = createHarness(() => response, CACHE);
  expect((await mountWeek()).getNames()).toEqual(['Epiphany']);
  expect(requestedUrls).toHaveLength(2);
  expect(Object.fromEntries(records)).toEqual(CACHE);
});

test('repeats a failed request for a new week only after a minute', async () => {
  const { mountWeek, requestedUrls } = createHarness(() => ({ status: 500 }));
  for (const weekStart of ['2027-01-04', '2027-01-11', '2027-01-18']) await mountWeek(weekStart);
  expect(requestedUrls).toHaveLength(2);
  await advanceTime(MINUTE_MS);
  await mountWeek('2027-01-25');
  expect(requestedUrls).toHaveLength(4);
});

test('loads on the return to the foreground after an offline launch', async () => {
  const { mountWeek, setOffline } = createHarness(() => FRESH_RESPONSE);
  setOffline(true);
  const week = await mountWeek();
  expect(week.getNames()).toEqual([]);
  setOffline(false);
  await returnToForeground();
  expect(week.getNames()).toEqual(['Fresh']);
});

test('shows the response if the storage fails', async () => {
  const { mountWeek, setFaults } = createHarness(() => FRESH_RESPONSE);
  setFaults({ readPrefix: '', writePrefix: '' });
  expect((await mountWeek()).getNames()).toEqual(['Fresh']);
});
