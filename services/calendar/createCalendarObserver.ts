import type { CalendarObserverModule } from '@/modules/calendar-observer';

import type { CalendarObserver } from './CalendarObserver';

/** A sync emits one signal per changed row. */
const DEBOUNCE_DELAY_MS = 300;
/** Bounds the delay while the signals of a long sync keep arriving. */
const MAX_DELAY_MS = 3_000;

/** Null if the build excludes the native module. */
export function createCalendarObserver(
  observerModule: CalendarObserverModule | null,
): CalendarObserver | null {
  if (!observerModule) return null;
  return {
    subscribe(listener) {
      let debounceTimer: ReturnType<typeof setTimeout> | undefined;
      let maxDelayTimer: ReturnType<typeof setTimeout> | undefined;

      function clearTimers() {
        clearTimeout(debounceTimer);
        clearTimeout(maxDelayTimer);
        maxDelayTimer = undefined;
      }

      function notifyListener() {
        clearTimers();
        listener();
      }

      const subscription = observerModule.addListener('onCalendarChange', () => {
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(notifyListener, DEBOUNCE_DELAY_MS);
        maxDelayTimer ??= setTimeout(notifyListener, MAX_DELAY_MS);
      });
      return () => {
        clearTimers();
        subscription.remove();
      };
    },
  };
}
