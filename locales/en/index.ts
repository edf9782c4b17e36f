import { about } from './about';
import { birthdays } from './birthdays';
import { calendars } from './calendars';
import { common } from './common';
import { datedEntries } from './datedEntries';
import { events } from './events';
import { holidays } from './holidays';
import { moon } from './moon';
import { notes } from './notes';
import { permissions } from './permissions';
import { schoolHolidays } from './schoolHolidays';
import { search } from './search';
import { settings } from './settings';
import { week } from './week';

export const en = {
  about,
  birthdays,
  calendars,
  common,
  datedEntries,
  events,
  holidays,
  moon,
  notes,
  permissions,
  schoolHolidays,
  search,
  settings,
  week,
};
