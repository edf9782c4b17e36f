import { getNetworkStateAsync } from 'expo-network';

import { createHolidayProvider } from './createHolidayProvider';
import type { HolidayProvider } from './HolidayProvider';

export function createDeviceHolidayProvider(): HolidayProvider {
  return createHolidayProvider({ fetch: (url, init) => fetch(url, init), getNetworkStateAsync });
}
