import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, type Services } from '@/services/Services';

import { createQueryClient } from './createQueryClient';
import { loadStartupData } from './loadStartupData';
import { LocalizationProvider } from './LocalizationProvider';
import { ThemeProvider } from './ThemeProvider';

/** Renders `children` once the startup data is loaded. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadStartupData(services, queryClient).then(() => setIsLoaded(true));
  }, [services, queryClient]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            {isLoaded && (
              <LocalizationProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </LocalizationProvider>
            )}
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
