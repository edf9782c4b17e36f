import type { CalendarObserverModule } from '@/modules/calendar-observer';

export function createFakeObserverModule() {
  const listeners = new Set<() => void>();
  const observerModule: CalendarObserverModule = {
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };
  return {
    observerModule,
    emitChange: () => listeners.forEach((listener) => listener()),
    getListenerCount: () => listeners.size,
  };
}
