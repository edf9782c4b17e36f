import { createContext, use } from 'react';

import type { CalendarObserver } from './calendar/CalendarObserver';
import type { CalendarStore } from './calendar/CalendarStore';
import type { ContactsSource } from './contacts/ContactsSource';
import type { DateTimePicker } from './DateTimePicker';
import type { Device } from './device/Device';
import type { FileExchange } from './files/FileExchange';
import type { HolidayProvider } from './holidays/HolidayProvider';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Mailer } from './mail/Mailer';

/** Everything that touches the device. An entry point creates it and passes it to `AppRoot`. */
export interface Services {
  calendarStore: CalendarStore;
  /** Null if the build excludes the native `calendar-observer` module. */
  calendarObserver: CalendarObserver | null;
  contactsSource: ContactsSource;
  holidayProvider: HolidayProvider;
  mailer: Mailer;
  fileExchange: FileExchange;
  storage: KeyValueStorage;
  device: Device;
  DateTimePicker: DateTimePicker;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
