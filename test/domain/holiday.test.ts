import { isShownInWeek, normalizeNationwideHolidays, selectRegionHolidays } from '@/domain/holiday';

function buildHoliday(date, name, subdivisionCodes = [], types = ['Public']) {
  return { date, name, subdivisionCodes, types };
}

describe('selectRegionHolidays', () => {
  const holidays = [
    buildHoliday('2027-10-11', "Indigenous Peoples' Day", ['US-CA']),
    buildHoliday('2027-10-11', 'Columbus Day', [], ['Bank']),
    buildHoliday('2027-10-11', 'Columbus Day', ['US-CA', 'US-NY']),
    buildHoliday('2027-03-26', 'Good Friday', ['US-TX'], ['Optional']),
    buildHoliday('2027-03-26', 'Good Friday', ['US-CA']),
  ];

  test('returns only nationwide rows without a subdivision', () => {
    expect(selectRegionHolidays(holidays, undefined)).toEqual([
      { date: '2027-10-11', name: 'Columbus Day', isNationwide: true, type: 'Bank' },
    ]);
  });

  test('merges rows by date and name, and sorts them', () => {
    expect(selectRegionHolidays(holidays, 'US-CA')).toMatchObject([
      { name: 'Good Friday', isNationwide: false, type: 'Public' },
      { name: 'Columbus Day', isNationwide: true, type: 'Public' },
      { name: "Indigenous Peoples' Day", isNationwide: false },
    ]);
  });

  test('ignores the type that a holiday has in another subdivision', () => {
    expect(selectRegionHolidays(holidays, 'US-TX')[0]).toMatchObject({ type: 'Optional' });
  });
});

test.each([
  [['Public'], true],
  [['School', 'Bank'], true],
  [['School', 'Authorities', 'Optional', 'Observance'], false],
  [['FutureType'], false],
])('isShownInWeek for types %j is %s', (types, expected) => {
  const [holiday] = selectRegionHolidays([buildHoliday('2027-01-01', 'A', [], types)], undefined);
  expect(isShownInWeek(holiday)).toBe(expected);
});

describe('normalizeNationwideHolidays', () => {
  const allCodes = ['GB-ENG', 'GB-NIR', 'GB-SCT', 'GB-WLS'];

  test('treats rows that together list every subdivision as one nationwide holiday', () => {
    const holidays = [
      buildHoliday('2027-01-01', "New Year's Day", ['GB-ENG', 'GB-WLS']),
      buildHoliday('2027-01-01', "New Year's Day", ['GB-NIR']),
      buildHoliday('2027-01-01', "New Year's Day", ['GB-SCT']),
      buildHoliday('2027-03-29', 'Easter Monday', ['GB-ENG', 'GB-NIR', 'GB-WLS']),
    ];
    expect(
      selectRegionHolidays(normalizeNationwideHolidays(holidays, allCodes), undefined),
    ).toMatchObject([{ name: "New Year's Day", isNationwide: true }]);
  });

  test('keeps rows of different types regional', () => {
    const holidays = [
      buildHoliday('2027-03-29', 'Easter Monday', ['GB-ENG', 'GB-NIR', 'GB-WLS']),
      buildHoliday('2027-03-29', 'Easter Monday', ['GB-SCT'], ['Observance']),
    ];
    expect(normalizeNationwideHolidays(holidays, allCodes)).toEqual(holidays);
  });

  test('keeps a regional row of a country without known subdivisions', () => {
    const holidays = [buildHoliday('2027-07-11', 'Community Day', ['BE-VLG'])];
    expect(normalizeNationwideHolidays(holidays, [])).toEqual(holidays);
  });
});
