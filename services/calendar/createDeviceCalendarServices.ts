import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { PlatformName } from '@/services/platform';
import type { Services } from '@/services/Services';

// TODO: implement.
export function createDeviceCalendarServices(
  _platform: PlatformName,
  _storage: KeyValueStorage,
): Pick<Services, 'calendarStore' | 'calendarObserver'> {
  throw new Error('createDeviceCalendarServices is not implemented');
}
