import type { FirstWeekday } from '@/domain/week';

export interface DeviceLocale {
  /** The user's languages in order of preference, as ISO 639 codes. */
  languageCodes: string[];
  regionCode: string | null;
  timeZone: string | null;
  firstWeekday: FirstWeekday;
  uses24HourClock: boolean;
}

/** The operating system's preferences and app-level controls. */
export interface Device {
  getLocale: () => DeviceLocale;
  getFontScale: () => number;
  createUuid: () => string;
  openSystemSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  playHapticFeedback: (kind: 'longPress' | 'pageFlip') => void;
  /** The newest `listener` consumes the Back button. Returns the function that unsubscribes. */
  subscribeToBackButton: (listener: () => void) => () => void;
  /** Restarts the JavaScript runtime. */
  reloadApp: () => Promise<void>;
}
