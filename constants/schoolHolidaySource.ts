const SOURCE_URL = 'https://github.com/openpotato/openholidaysapi.data';
const LICENSE_URL = 'https://opendatacommons.org/licenses/odbl/1-0/';

export const SCHOOL_HOLIDAY_LINKS = [
  { label: 'OpenHolidays', url: SOURCE_URL },
  { label: 'ODbL 1.0', url: LICENSE_URL },
];

/** Section 4.3 of the licence requires this notice wherever the dates are passed on. */
export const ODBL_NOTICE = `School holiday dates from OpenHolidays API Data (${SOURCE_URL}), available under the Open Database License, ODbL 1.0 (${LICENSE_URL}).`;
