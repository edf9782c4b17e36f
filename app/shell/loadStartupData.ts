import { Oxanium_400Regular } from '@expo-google-fonts/oxanium/400Regular';
import { Oxanium_500Medium } from '@expo-google-fonts/oxanium/500Medium';
import { Oxanium_600SemiBold } from '@expo-google-fonts/oxanium/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import { getCalendarsQuery } from '@/app/calendars/calendarQueries';
import { getPermissionQuery } from '@/app/permissions/usePermission';
import { getDisplayedWeekStart, restoreDisplayedWeek } from '@/app/week/data/displayedWeekStart';
import { prefetchWeek } from '@/app/week/data/weekQueries';
import type { Services } from '@/services/Services';
import { hydrateSettings } from '@/stores/settings';

import { applyLanguage } from './LocalizationProvider';

/** Starts the first week's reads without waiting for them, so that they overlap the first render. */
async function prepareFirstWeek(services: Services, queryClient: QueryClient): Promise<void> {
  const { storage, device, calendarStore } = services;
  const [permission] = await Promise.allSettled([
    queryClient.query(getPermissionQuery(services, 'calendar')),
    hydrateSettings(storage, device.getLocale()),
  ]);
  restoreDisplayedWeek();
  if (permission.status === 'rejected' || permission.value.status !== 'granted') return;
  queryClient.query(getCalendarsQuery(calendarStore)).then(
    () => prefetchWeek(queryClient, calendarStore, getDisplayedWeekStart()),
    () => undefined,
  );
}

/** Loads what the first render needs. Never rejects: each screen handles its missing data. */
export async function loadStartupData(services: Services, queryClient: QueryClient): Promise<void> {
  await Promise.allSettled([
    loadAsync({ Oxanium_400Regular, Oxanium_500Medium, Oxanium_600SemiBold }),
    MaterialCommunityIcons.loadFont(),
    prepareFirstWeek(services, queryClient),
    queryClient.query(getPermissionQuery(services, 'contacts')),
  ]);
  applyLanguage(services.device);
}
