import type { HolidayProvider } from './HolidayProvider';

// TODO: implement.
export function createDeviceHolidayProvider(): HolidayProvider {
  return {};
}
