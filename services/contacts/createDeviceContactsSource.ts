import type { PlatformName } from '@/services/platform';

import type { ContactsSource } from './ContactsSource';

// TODO: implement.
export function createDeviceContactsSource(_platform: PlatformName): ContactsSource {
  throw new Error('createDeviceContactsSource is not implemented');
}
