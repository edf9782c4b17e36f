import { execFileSync } from 'node:child_process';

import { loadCalendarObserverModule } from '@/modules/calendar-observer';
import { createCalendarObserver } from '@/services/calendar/createCalendarObserver';
import { createFakeObserverModule } from '@/test/fakes/calendar/fakeObserverModule';

describe('with the native module', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function subscribeListener() {
    const fake = createFakeObserverModule();
    const listener = jest.fn();
    const unsubscribe = createCalendarObserver(fake.observerModule).subscribe(listener);
    function emitChanges(changeCount) {
      for (let index = 0; index < changeCount; index += 1) {
        fake.emitChange();
        jest.advanceTimersByTime(100);
      }
    }
    return { fake, listener, unsubscribe, emitChanges };
  }

  test('consecutive signals call the listener once, after the last', () => {
    const { listener, emitChanges } = subscribeListener();
    emitChanges(10);
    expect(listener).not.toHaveBeenCalled();
    jest.runAllTimers();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('continuous signals call the listener every three seconds', () => {
    const { listener, emitChanges } = subscribeListener();
    emitChanges(100);
    expect(listener).toHaveBeenCalledTimes(3);
  });

  test('unsubscribing removes the native listener and the pending call', () => {
    const { fake, listener, unsubscribe, emitChanges } = subscribeListener();
    emitChanges(1);
    unsubscribe();
    jest.runAllTimers();
    expect(listener).not.toHaveBeenCalled();
    expect(fake.getListenerCount()).toBe(0);
  });
});

test('without the native module the observer is null', () => {
  expect(createCalendarObserver(loadCalendarObserverModule())).toBeNull();
});

describe.each([
  ['apple', 'CalendarObserverModule'],
  ['android', 'expo.modules.calendarobserver.CalendarObserverModule'],
])('autolinking for %s', (platform, className) => {
  function resolveObserverModule(...extraArguments) {
    const cliPath = require.resolve('expo/bin/autolinking');
    const cliArguments = [cliPath, 'resolve', '--json', '--platform', platform, ...extraArguments];
    const { modules } = JSON.parse(
      execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }),
    );
    return modules.find(({ packageName }) => packageName === 'calendar-observer');
  }

  test('finds the module class', () => {
    expect(JSON.stringify(resolveObserverModule())).toContain(`"${className}"`);
  });

  test('omits the module if it is excluded', () => {
    expect(resolveObserverModule('--exclude', 'calendar-observer')).toBeUndefined();
  });
});
