import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { AppRoot } from '@/app/AppRoot';
import { createDeviceServices } from '@/app/createDeviceServices';
import { AndroidDateTimePicker, IosDateTimePicker } from '@/components/ui/NativeDateTimePickers';
import { createCalendarObserver } from '@/services/calendar/createCalendarObserver';
import { createContactsSource } from '@/services/contacts/createContactsSource';
import { createHolidayProvider } from '@/services/holidays/createHolidayProvider';
import { startClock } from '@/stores/clock';
import { createFakeContactsModule } from '@/test/fakes/fakeContactsModule';
import { createFakeNetwork } from '@/test/fakes/fakeNetwork';
import { createCalendarHarness, DENTIST } from '@/test/support/calendarHarness';

const platform = Platform.OS as 'ios' | 'android';
const BOOK_SIZE = { width: 374, height: 640 };
const HOLIDAY_ROWS = [{ date: '2027-05-13', name: 'Founding Day', types: ['Public'] }];
/** The constructors of `Intl` that Node has and Hermes lacks. */
const MISSING_INTL_NAMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

jest.mock('@react-native-community/datetimepicker', () => ({}));
// Metro resolves the source. The CommonJS build that Jest resolves hides worklets from Babel.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageCode: 'en', regionCode: 'DE' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin', firstWeekday: 2, uses24hourClock: true }],
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 374, height: 640 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 374, height: 640 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 374, height: 60 }),
}));

/** Each round commits the renders that the previous round's timers and promises caused. */
async function flushPendingWork() {
  for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(200));
  }
}

async function pressButton(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await flushPendingWork();
}

async function enterText(testID: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await flushPendingWork();
}

async function renderApp() {
  const harness = createCalendarHarness(platform, [DENTIST]);
  const contacts = [{ id: '1', name: 'Lena', birthday: { year: 1990, month: 5, day: 14 } }];
  const { contactsModule } = createFakeContactsModule({ platform, contacts });
  const network = createFakeNetwork(() => ({ status: 200, body: JSON.stringify(HOLIDAY_ROWS) }));
  const services = {
    ...createDeviceServices(),
    calendarStore: harness.store,
    calendarObserver: createCalendarObserver(harness.fake.observerModule),
    contactsSource: createContactsSource(contactsModule, platform),
    holidayProvider: createHolidayProvider(network.modules),
    storage: harness.fakeStorage.storage,
  };
  render(<AppRoot services={services} />);
  await flushPendingWork();
  return harness;
}

beforeAll(() => {
  for (const name of MISSING_INTL_NAMES) Reflect.deleteProperty(Intl, name);
  // React Native's mock of `View` lacks the DOM methods of a native ref.
  Object.assign(View.prototype, { getBoundingClientRect: () => BOOK_SIZE });
  jest.useFakeTimers({ now: Date.parse('2027-05-12T08:00') });
  // The clock store read the real time on import.
  const stopClock = startClock();
  stopClock();
});

test('createDeviceServices selects the implementations of the platform', () => {
  const { calendarStore, device, DateTimePicker } = createDeviceServices();
  expect(calendarStore.requiresAllDaySeriesEndDate).toBe(platform === 'android');
  expect(DateTimePicker).toBe(platform === 'ios' ? IosDateTimePicker : AndroidDateTimePicker);
  expect(device.getLocale()).toMatchObject({ languageCodes: ['en'], firstWeekday: 'mon' });
});

test('the app opens every screen and saves an event without a console warning', async () => {
  const warnSpy = jest.spyOn(console, 'warn');
  const errorSpy = jest.spyOn(console, 'error');
  const { getStoredEvents } = await renderApp();
  expect(screen.getByTestId('event-row')).toHaveTextContent(/Dentist/);

  await pressButton('next-week-button');
  expect(screen.getByTestId('week-number')).toHaveTextContent('W 20');
  await pressButton('home-button');

  for (const [tabName, expectedText] of [
    ['birthdays', 'Lena'],
    ['holidays', 'Founding Day'],
    ['school-holidays', 'School holidays'],
    ['moon', 'Full moon'],
  ]) {
    await pressButton(`tab-${tabName}`);
    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  }
  await pressButton('tab-notes');
  await pressButton('add-note-button');
  await enterText('note-title-input', 'Packing list');
  await pressButton('save-button');
  expect(screen.getByTestId('note-row')).toHaveTextContent(/Packing list/);
  expect(screen.getByText('1 note on this device')).toBeOnTheScreen();

  await pressButton('tab-week');
  await pressButton('settings-button');
  await pressButton('about-button');
  expect(screen.getByTestId('about-screen')).toBeOnTheScreen();
  await pressButton('back-button');
  await pressButton('back-button');

  await pressButton('calendars-button');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  await pressButton('back-button');

  await pressButton('search-button');
  await enterText('search-input', 'dent');
  expect(screen.getByTestId('search-result')).toHaveTextContent(/Dentist/);
  await pressButton('back-button');

  fireEvent.press(screen.getByLabelText(/^Wednesday, 12 May 2027/));
  await flushPendingWork();
  await pressButton('day-sheet-event');
  expect(screen.getByTestId('event-location-input')).toHaveDisplayValue(DENTIST.location);
  await pressButton('back-button');

  await pressButton('add-event-button');
  await enterText('event-title-input', 'Lunch');
  await pressButton('save-button');
  expect(screen.getByRole('button', { name: /^Lunch/ })).toBeOnTheScreen();
  expect(
    getStoredEvents()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Dentist', 'Lunch']);

  expect([...warnSpy.mock.calls, ...errorSpy.mock.calls]).toEqual([]);
});
