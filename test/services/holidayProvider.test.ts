import { createHolidayProvider } from '@/services/holidays/createHolidayProvider';

import { createFakeNetwork } from '../fakes/fakeNetwork';
import { buildJsonResponse, FAILED_RESPONSES, V4_NEW_YEAR } from '../support/nagerResponses';

const GERMANY_2027 = { countryCode: 'DE', year: 2027 };
const V3_URL = 'https://date.nager.at/api/v3/PublicHolidays/2027/DE';
const V4_URL = 'https://nagerholidays.com/api/v4/Holidays/DE/2027';
const V4_RESPONSE = buildJsonResponse([V4_NEW_YEAR]);
const NEW_YEAR = { date: '2027-01-01', name: "New Year's Day", types: ['Public'] };
const V4_RESULT = { holidays: [{ ...NEW_YEAR, subdivisionCodes: [] }] };
const PENDING_PROMISE = new Promise(() => {});

function createProvider(v3Response, v4Response) {
  const signals = [];
  const network = createFakeNetwork((url, signal) => {
    signals.push(signal);
    return url.includes('/v3/') ? v3Response : v4Response;
  });
  return { ...network, signals, provider: createHolidayProvider(network.modules) };
}

afterEach(() => jest.useRealTimers());

test('maps a v3 response and does not request v4', async () => {
  const epiphany = { date: '2027-01-06', name: 'Epiphany', types: ['Public'] };
  const observed = { ...NEW_YEAR, date: '2026-12-31', localName: 'Neujahr' };
  const { provider, requestedUrls } = createProvider(
    buildJsonResponse([observed, { ...epiphany, global: false, counties: ['DE-BY'] }]),
  );
  expect(await provider.fetchHolidays(GERMANY_2027)).toEqual({
    holidays: [
      { ...observed, subdivisionCodes: [] },
      { ...epiphany, subdivisionCodes: ['DE-BY'] },
    ],
  });
  expect(requestedUrls).toEqual([V3_URL]);
});

test('treats a row that lists every bundled subdivision as nationwide', async () => {
  const counties = ['GB-ENG', 'GB-NIR', 'GB-SCT', 'GB-WLS'];
  const { provider } = createProvider(buildJsonResponse([{ ...NEW_YEAR, counties }]));
  expect(await provider.fetchHolidays({ countryCode: 'GB', year: 2027 })).toEqual(V4_RESULT);
});

describe.each(FAILED_RESPONSES)('%s', (_description, response, failure) => {
  test('from v3 falls back to v4', async () => {
    const { provider, requestedUrls } = createProvider(response, V4_RESPONSE);
    expect(await provider.fetchHolidays(GERMANY_2027)).toEqual(V4_RESULT);
    expect(requestedUrls).toEqual([V3_URL, V4_URL]);
  });

  test.each([400, 500])(`from v4 is ${failure} after status %d from v3`, async (status) => {
    const { provider } = createProvider({ status }, response);
    expect(await provider.fetchHolidays(GERMANY_2027)).toEqual({ failure });
  });
});

test.each([
  ['headers', PENDING_PROMISE],
  ['body', { status: 200, body: PENDING_PROMISE }],
])('aborts each request after 10 s without its %s', async (_part, response) => {
  jest.useFakeTimers();
  const { provider, signals } = createProvider(response, response);
  const getAbortFlags = () => signals.map(({ aborted }) => aborted);
  const result = provider.fetchHolidays(GERMANY_2027);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(getAbortFlags()).toEqual([false]);
  await jest.advanceTimersByTimeAsync(1);
  expect(getAbortFlags()).toEqual([true, false]);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getAbortFlags()).toEqual([true, true]);
  expect(await result).toEqual({ failure: 'unavailable' });
});

test('sends a request while offline only with ignoresNetworkState', async () => {
  const { provider, requestedUrls, setOffline } = createProvider();
  setOffline(true);
  expect(await provider.fetchHolidays(GERMANY_2027)).toEqual({ failure: 'unavailable' });
  expect(requestedUrls).toEqual([]);
  expect(await provider.fetchHolidays(GERMANY_2027, { ignoresNetworkState: true })).toEqual({
    failure: 'unavailable',
  });
  expect(requestedUrls).toEqual([V3_URL, V4_URL]);
});

test.each([
  ['is unknown', async () => ({})],
  ['is unvalidated', async () => ({ isConnected: true, isInternetReachable: false })],
  ['cannot be read', () => Promise.reject(new Error('Injected failure'))],
])('sends the request if the network state %s', async (_description, getNetworkStateAsync) => {
  const { modules } = createProvider({ status: 404 }, V4_RESPONSE);
  const provider = createHolidayProvider({ ...modules, getNetworkStateAsync });
  expect(await provider.fetchHolidays(GERMANY_2027)).toEqual(V4_RESULT);
});

test.each(['IN', '419', ''])('sends no request for countryCode "%s"', async (countryCode) => {
  const { provider, requestedUrls } = createProvider();
  expect(await provider.fetchHolidays({ countryCode, year: 2027 })).toEqual({ failure: 'noData' });
  expect(requestedUrls).toEqual([]);
});
