import { rootNavigation } from '@/app/navigation/routes';
import type { PreviewContext } from '@/dev/PreviewContext';
import type { Device } from '@/services/device/Device';

const DEFAULT_LOCALE = { languageCode: 'en', regionCode: 'DE' };

/** react-native-web derives `AppState` from the document's visibility. */
function setForeground(isForeground: boolean): void {
  const value = isForeground ? 'visible' : 'hidden';
  Object.defineProperty(document, 'visibilityState', { configurable: true, value });
  document.dispatchEvent(new Event('visibilitychange'));
  if (isForeground) Reflect.deleteProperty(document, 'visibilityState');
}

export function createPreviewDevice({ scenario, permissions }: PreviewContext) {
  const { languageCode, regionCode } = scenario.locale ?? DEFAULT_LOCALE;
  const regionLocale = new Intl.Locale(`und-${regionCode}`).maximize();
  const firstWeekday = regionLocale.getWeekInfo().firstDay === 7 ? 'sun' : 'mon';
  const uses24HourClock = regionLocale.getHourCycles()[0] === 'h23';
  const backButtonListeners = new Set([
    () => void (rootNavigation.canGoBack() && rootNavigation.goBack()),
  ]);
  const hapticFeedbackLog: string[] = [];

  // Escape stands in for Android's Back button.
  addEventListener(
    'keydown',
    ({ key }) => key === 'Escape' && [...backButtonListeners].at(-1)?.(),
    { capture: true },
  );

  const device: Device = {
    getLocale: () => ({
      languageCodes: [languageCode],
      regionCode,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      firstWeekday,
      uses24HourClock,
    }),
    getFontScale: () => scenario.fontScale ?? 1,
    createUuid: () => crypto.randomUUID(),
    // Simulates a user who grants both permissions in the system settings and returns.
    openSystemSettings() {
      setForeground(false);
      Object.values(permissions).forEach((permission) => permission.setStatus('granted'));
      setForeground(true);
      return Promise.resolve();
    },
    openUrl: (url) => Promise.resolve(void open(url, '_blank', 'noopener')),
    playHapticFeedback: (kind) => void hapticFeedbackLog.push(kind),
    subscribeToBackButton(listener) {
      const uniqueListener = () => void listener();
      backButtonListeners.add(uniqueListener);
      return () => void backButtonListeners.delete(uniqueListener);
    },
    reloadApp: () => Promise.resolve(location.reload()),
  };
  return { device, controls: { setForeground, getHapticFeedbackLog: () => hapticFeedbackLog } };
}
