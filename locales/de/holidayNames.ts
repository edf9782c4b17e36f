/** German holiday names by Nager.Date's English name. Its v4 API has no local names. */
const COMMON_NAMES = {
  "New Year's Day": 'Neujahr',
  Epiphany: 'Heilige Drei Könige',
  "International Women's Day": 'Internationaler Frauentag',
  "Saint Joseph's Day": 'Josefstag',
  'Maundy Thursday': 'Gründonnerstag',
  'Good Friday': 'Karfreitag',
  'Holy Saturday': 'Karsamstag',
  'Easter Sunday': 'Ostersonntag',
  'Easter Monday': 'Ostermontag',
  'Labour Day': 'Tag der Arbeit',
  'Liberation Day': 'Tag der Befreiung',
  'Ascension Day': 'Christi Himmelfahrt',
  Pentecost: 'Pfingstsonntag',
  'Whit Monday': 'Pfingstmontag',
  'Corpus Christi': 'Fronleichnam',
  'Saint Peter and Saint Paul': 'Peter und Paul',
  'Assumption Day': 'Mariä Himmelfahrt',
  'Assumption of the Virgin Mary': 'Mariä Himmelfahrt',
  'Independence Day': 'Unabhängigkeitstag',
  'National Day': 'Nationalfeiertag',
  'National Holiday': 'Nationalfeiertag',
  'Reformation Day': 'Reformationstag',
  "All Saints' Day": 'Allerheiligen',
  'Immaculate Conception': 'Mariä Empfängnis',
  'Christmas Eve': 'Heiligabend',
  'Christmas Day': 'Weihnachten',
  "St. Stephen's Day": 'Zweiter Weihnachtstag',
  "New Year's Eve": 'Silvester',
};

/** A key is the country code and the English name, plus `MM-DD` where that name is ambiguous. */
const COUNTRY_NAMES = {
  'DE:75th anniversary of the uprising of June 17, 1953':
    '75. Jahrestag des Aufstands vom 17. Juni 1953',
  "DE:World Children's Day": 'Weltkindertag',
  'DE:German Unity Day': 'Tag der Deutschen Einheit',
  'DE:Repentance and Prayer Day': 'Buß- und Bettag',
  'DE:Christmas Day': 'Erster Weihnachtstag',

  'AT:National Holiday:05-01': 'Staatsfeiertag',
  "AT:Saint Florian's Day": 'Florianitag',
  "AT:Saint Rupert's Day": 'Rupertitag',
  "AT:Saint Martin's Day": 'Martinstag',
  "AT:Saint Leopold's Day": 'Leopolditag',
  'AT:Christmas Day': 'Christtag',
  "AT:St. Stephen's Day": 'Stefanitag',

  "CH:St. Berchtold's Day": 'Berchtoldstag',
  'CH:Republic Day': 'Jahrestag der Ausrufung der Republik',
  'CH:Näfels procession': 'Näfelser Fahrt',
  'CH:Ascension Day': 'Auffahrt',
  'CH:Swiss National Day': 'Bundesfeier',
  'CH:Geneva Prayday': 'Genfer Bettag',
  'CH:Federal Day of Thanksgiving': 'Eidgenössischer Dank-, Buss- und Bettag',
  'CH:Federal Fast Monday': 'Bettagsmontag',
  "CH:St. Stephen's Day": 'Stephanstag',
  'CH:Restoration Day': 'Wiederherstellung der Republik',
};

const GERMAN_NAMES = new Map(Object.entries({ ...COMMON_NAMES, ...COUNTRY_NAMES }));

/** `date` is `YYYY-MM-DD` and `name` is the provider's English name. */
export function findGermanHolidayName(
  countryCode: string,
  { date, name }: { date: string; name: string },
): string | undefined {
  return (
    GERMAN_NAMES.get(`${countryCode}:${name}:${date.slice(5)}`) ??
    GERMAN_NAMES.get(`${countryCode}:${name}`) ??
    GERMAN_NAMES.get(name)
  );
}
