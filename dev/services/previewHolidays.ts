import type { PreviewContext } from '@/dev/PreviewContext';
import { createHolidayProvider } from '@/services/holidays/createHolidayProvider';
import { createFakeNetwork, type FakeResponse } from '@/test/fakes/fakeNetwork';

const V4_URL_PATTERN = /^https:\/\/nagerholidays\.com\/api\/v4\/Holidays\/([A-Z]{2})\/(\d+)$/;
const MAX_YEAR_DISTANCE = 5;

/** Simulates Nager.Date after the end of life of v3: only v4 answers. */
async function handleRequest(url: string): Promise<FakeResponse> {
  const [, countryCode, yearText] = V4_URL_PATTERN.exec(url) ?? [];
  if (!countryCode) return { status: 404 };
  const year = Number(yearText);
  if (Math.abs(year - new Date().getFullYear()) > MAX_YEAR_DISTANCE) return { status: 400 };
  // The development server serves a lazy chunk only if its entry module is inside dev/.
  const { computeNagerRows } = await import('./computeNagerRows');
  const rows = await computeNagerRows({ countryCode, year });
  return rows.length > 0 ? { status: 200, body: JSON.stringify(rows) } : { status: 204 };
}

export function createPreviewHolidays({ scenario }: PreviewContext) {
  const { latencyMs, isOffline = false } = scenario;
  const { modules, requestedUrls, setOffline } = createFakeNetwork(async (url) => {
    if (latencyMs) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    return handleRequest(url);
  });
  setOffline(isOffline);
  return {
    holidayProvider: createHolidayProvider(modules),
    controls: { setOffline, getRequestedUrls: () => requestedUrls },
  };
}
