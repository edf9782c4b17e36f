import type { Services } from '@/services/Services';

import { AppNavigator } from './navigation/AppNavigator';
import { AppProviders } from './shell/AppProviders';

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <AppNavigator />
    </AppProviders>
  );
}
