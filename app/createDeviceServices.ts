import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { AndroidDateTimePicker, IosDateTimePicker } from '@/components/ui/NativeDateTimePickers';
import { createDeviceCalendarServices } from '@/services/calendar/createDeviceCalendarServices';
import { createDeviceContactsSource } from '@/services/contacts/createDeviceContactsSource';
import { createDevice } from '@/services/device/createDevice';
import { createDeviceFileExchange } from '@/services/files/createDeviceFileExchange';
import { createDeviceHolidayProvider } from '@/services/holidays/createDeviceHolidayProvider';
import { createDeviceMailer } from '@/services/mail/createDeviceMailer';
import type { Services } from '@/services/Services';

export function createDeviceServices(): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const fileExchange = createDeviceFileExchange();
  return {
    ...createDeviceCalendarServices(platform, AsyncStorage),
    contactsSource: createDeviceContactsSource(platform),
    holidayProvider: createDeviceHolidayProvider(),
    mailer: createDeviceMailer(fileExchange),
    fileExchange,
    storage: AsyncStorage,
    device: createDevice(),
    DateTimePicker: platform === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
