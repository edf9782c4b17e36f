import { useEffect, type ReactNode } from 'react';

import { updateSettings, useSettings } from '@/stores/settings';

import { usePermission } from './usePermission';
import { WelcomeScreen } from './WelcomeScreen';

function passGate() {
  updateSettings({ hasPassedPermissionGate: true });
}

/** Asks for access on first launch. Renders `children` once both are granted or the user continues. */
export function PermissionGate({ children }: { children: ReactNode }) {
  const hasPassedGate = useSettings((settings) => settings.hasPassedPermissionGate);
  const calendarStatus = usePermission('calendar').status;
  const contactsStatus = usePermission('contacts').status;
  const isFullyGranted = calendarStatus === 'granted' && contactsStatus === 'granted';

  useEffect(() => {
    if (isFullyGranted && !hasPassedGate) passGate();
  }, [isFullyGranted, hasPassedGate]);

  return hasPassedGate || isFullyGranted ? children : <WelcomeScreen onContinue={passGate} />;
}
