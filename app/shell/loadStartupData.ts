import { Oxanium_400Regular } from '@expo-google-fonts/oxanium/400Regular';
import { Oxanium_500Medium } from '@expo-google-fonts/oxanium/500Medium';
import { Oxanium_600SemiBold } from '@expo-google-fonts/oxanium/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import { getPermissionQuery } from '@/app/permissions/usePermission';
import type { Services } from '@/services/Services';
import { hydrateSettings } from '@/stores/settings';

import { applyLanguage } from './LocalizationProvider';

/** Loads what the first render needs. Never rejects: each screen handles its missing data. */
export async function loadStartupData(services: Services, queryClient: QueryClient): Promise<void> {
  await Promise.allSettled([
    loadAsync({ Oxanium_400Regular, Oxanium_500Medium, Oxanium_600SemiBold }),
    MaterialCommunityIcons.loadFont(),
    hydrateSettings(services.storage, services.device.getLocale()),
    queryClient.query(getPermissionQuery(services, 'calendar')),
    queryClient.query(getPermissionQuery(services, 'contacts')),
  ]);
  applyLanguage(services.device);
}
