import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { BackHandler, Dimensions } from 'react-native';

import type { Device, DeviceLocale } from './Device';

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
    timeZone: calendar.timeZone,
    firstWeekday: calendar.firstWeekday === Weekday.SUNDAY ? 'sun' : 'mon',
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}

export function createDevice(): Device {
  return {
    getLocale,
    getFontScale: () => Dimensions.get('window').fontScale,
    createUuid: randomUUID,
    openSystemSettings: Linking.openSettings,
    async openUrl(url) {
      await Linking.openURL(url);
    },
    playHapticFeedback(kind) {
      const { Medium, Light } = Haptics.ImpactFeedbackStyle;
      // A device without a vibration motor may reject, which is no fault.
      Haptics.impactAsync(kind === 'longPress' ? Medium : Light).catch(() => undefined);
    },
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    reloadApp: reloadAppAsync,
  };
}
