import * as ExpoContacts from 'expo-contacts/legacy';

import type { PlatformName } from '@/services/platform';

import type { ContactsSource } from './ContactsSource';
import { createContactsSource } from './createContactsSource';

export function createDeviceContactsSource(platform: PlatformName): ContactsSource {
  return createContactsSource(ExpoContacts, platform);
}
