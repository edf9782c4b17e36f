export function buildJsonResponse(value: unknown) {
  return { status: 200, body: JSON.stringify(value) };
}

export function buildV4Row(date: string, name: string, fields = {}) {
  return {
    date,
    name,
    countryCode: 'DE',
    nationalHoliday: true,
    subdivisionCodes: null,
    holidayTypes: ['Public'],
    ...fields,
  };
}

export const V4_NEW_YEAR = buildV4Row('2027-01-01', "New Year's Day");

/** A description, a response for Germany in 2027, and the failure if v4 sends it. */
export const FAILED_RESPONSES = [
  ['204 with an empty body', { status: 204 }, 'noData'],
  ['400', { status: 400, body: '{"status":400}' }, 'noData'],
  ['an empty array', buildJsonResponse([]), 'noData'],
  ['404', { status: 404, body: '{"status":404}' }, 'unavailable'],
  ['500', { status: 500, body: JSON.stringify([V4_NEW_YEAR]) }, 'unavailable'],
  ['an HTML page with status 200', { status: 200, body: '<html>Sign in</html>' }, 'unavailable'],
  ['a JSON object', buildJsonResponse({ holidays: [] }), 'unavailable'],
  [
    'an invalid date',
    buildJsonResponse([V4_NEW_YEAR, buildV4Row('2027-02-30', 'A')]),
    'unavailable',
  ],
  ['a blank name', buildJsonResponse([buildV4Row('2027-01-01', ' ')]), 'unavailable'],
  ['another year', buildJsonResponse([buildV4Row('2026-01-01', 'A')]), 'unavailable'],
] as const;
