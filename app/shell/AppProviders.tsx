import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, type Services } from '@/services/Services';

import { AppNavigator } from './navigation/AppNavigator';
import { createQueryClient } from './shell/createQueryClient';
import { loadStartupData } from './shell/loadStartupData';
import { LocalizationProvider } from './shell/LocalizationProvider';
import { ThemeProvider } from './shell/ThemeProvider';

export function AppRoot({ services }: { services: Services }) {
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
                <ThemeProvider>
                  <AppNavigator />
                </ThemeProvider>
              </LocalizationProvider>
            )}
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
