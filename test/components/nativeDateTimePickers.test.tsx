import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';

import { AndroidDateTimePicker, IosDateTimePicker } from '@/components/ui/NativeDateTimePickers';
import { DatePickerDialog, TimePickerDialog } from '@/components/ui/PickerDialogs';
import type { LocalDate } from '@/domain/localDate';
import { ServicesContext, type Services } from '@/services/Services';
import { updateSettings } from '@/stores/settings';

// Only Android's TurboModules are replaced, so the library's JavaScript runs under both presets.
const mockDialogModule = { open: jest.fn(), dismiss: jest.fn(async () => true) };
function mockSpec() {
  return {
    open: (options: object) => mockDialogModule.open(options),
    dismiss: () => mockDialogModule.dismiss(),
  };
}
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockSpec(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockSpec(),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const isAndroid = Platform.OS === 'android';
const services = {
  DateTimePicker: isAndroid ? AndroidDateTimePicker : IosDateTimePicker,
  device: { subscribeToBackButton: () => () => undefined },
} as unknown as Services;
const props = { title: 'Start', onConfirm: jest.fn(), onDismiss: jest.fn() };
const datePicker = <DatePickerDialog {...props} initialValue={'2027-03-27' as LocalDate} />;
let settleDialog: (result: unknown) => void;

function renderPicker(picker: ReactElement) {
  render(picker, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <Portal.Host>{children}</Portal.Host>
      </ServicesContext>
    ),
  });
}

function getNativeOptions() {
  return isAndroid
    ? mockDialogModule.open.mock.lastCall[0]
    : screen.getByTestId('native-picker').props;
}

async function confirmValue(timestamp: number) {
  if (isAndroid) {
    const isTimeDialog = 'is24Hour' in getNativeOptions();
    await act(async () =>
      settleDialog({ action: isTimeDialog ? 'timeSetAction' : 'dateSetAction', timestamp }),
    );
  } else {
    fireEvent(screen.getByTestId('native-picker'), 'change', { nativeEvent: { timestamp } });
    expect(props.onConfirm).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'OK' }));
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  mockDialogModule.open.mockImplementation(
    () => new Promise((resolve) => (settleDialog = resolve)),
  );
});

test.each([
  ['mon', 1, 'en_DE'],
  ['sun', 0, 'en_US'],
] as const)(
  'picks a date with the first weekday %s',
  async (firstWeekday, firstDayOfWeek, locale) => {
    updateSettings({ firstWeekday });
    renderPicker(datePicker);
    const noonMs = Date.parse('2027-03-27T12:00');
    expect(getNativeOptions()).toMatchObject(
      isAndroid
        ? { value: noonMs, firstDayOfWeek }
        : { date: noonMs, locale, displayIOS: 'inline' },
    );
    await confirmValue(Date.parse('2027-03-28T12:00'));
    expect(props.onConfirm.mock.calls).toEqual([['2027-03-28']]);
  },
);

test.each([
  ['h24', true, 'en_GB'],
  ['h12', false, 'en_US'],
] as const)('picks a time in the format %s', async (timeFormat, is24Hour, locale) => {
  updateSettings({ timeFormat });
  renderPicker(<TimePickerDialog {...props} initialValue={14 * 60 + 30} />);
  const options = getNativeOptions();
  expect(options).toMatchObject(isAndroid ? { is24Hour } : { locale, displayIOS: 'spinner' });
  const value = new Date(options.value ?? options.date);
  expect([value.getHours(), value.getMinutes()]).toEqual([14, 30]);
  await confirmValue(value.setHours(2, 15));
  expect(props.onConfirm.mock.calls).toEqual([[135]]);
});

test('Cancel dismisses without a value', async () => {
  renderPicker(datePicker);
  if (isAndroid) await act(async () => settleDialog({ action: 'dismissedAction' }));
  else fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

if (isAndroid) {
  test('a dialog that fails to open is reported as dismissed', async () => {
    renderPicker(datePicker);
    await act(async () => settleDialog(Promise.reject(new Error('E_NO_ACTIVITY'))));
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('a re-render keeps the dialog, and an unmount closes it without a callback', async () => {
    renderPicker(<TimePickerDialog {...props} initialValue={0} />);
    screen.rerender(<TimePickerDialog {...props} initialValue={60} />);
    expect(mockDialogModule.open).toHaveBeenCalledTimes(1);
    screen.unmount();
    await act(async () => settleDialog({ action: 'dismissedAction' }));
    expect(mockDialogModule.dismiss).toHaveBeenCalledTimes(1);
    expect(props.onDismiss).not.toHaveBeenCalled();
  });
}
