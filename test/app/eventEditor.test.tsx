import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { EventEditorScreen } from '@/app/events/EventEditorScreen';
import { useDraftRecovery } from '@/app/events/useDraftRecovery';
import { useQuickDelete } from '@/app/events/useQuickDelete';
import { rootNavigation, type StackParams } from '@/app/navigation/routes';
import { createQueryClient } from '@/app/shell/createQueryClient';
import { events as messages } from '@/locales/en/events';
import { CalendarError, type CalendarErrorCode } from '@/services/calendar/CalendarStore';
import type { PlatformName } from '@/services/platform';
import { ServicesContext, type Services } from '@/services/Services';
import { useDialogQueue } from '@/stores/dialog';
import { acceptUndoOffer, dismissMessage, useSnackbar } from '@/stores/snackbar';
import draftFixture from '@/test/fixtures/storage/eventDraft.v1.json';
import { createCalendarHarness, DENTIST } from '@/test/support/calendarHarness';

const Stack = createNativeStackNavigator<StackParams>();
const queryClient = createQueryClient();
// A garbage collection timer would outlive the test process.
queryClient.setQueryDefaults([], { gcTime: Infinity });

configure({ asyncUtilTimeout: 20_000 });
afterEach(() => queryClient.clear());

async function renderApp(storedRecords = {}) {
  const privateEvent = { ...DENTIST, accessLevel: 'private' as never };
  const harness = createCalendarHarness(Platform.OS as PlatformName, [privateEvent], {
    storedRecords,
  });
  const event = await harness.getOnlyEvent('2027-05-12');
  const onWeekRender = jest.fn();
  const services = {
    calendarStore: harness.store,
    storage: harness.fakeStorage.storage,
    device: { playHapticFeedback: jest.fn() },
  } as unknown as Services;

  function WeekStub() {
    const quickDelete = useQuickDelete();
    useDraftRecovery();
    onWeekRender();
    return <Button title="Quick delete" onPress={() => quickDelete(event)} />;
  }

  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer ref={rootNavigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={WeekStub} />
            <Stack.Screen name="EventEditor" component={EventEditorScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>,
  );
  // Completes the storage read of useDraftRecovery.
  await act(async () => undefined);

  async function openAndRenameEvent() {
    act(() => rootNavigation.navigate('EventEditor', { mode: 'edit', event }));
    await screen.findByText('15 minutes before');
    fireEvent.changeText(screen.getByTestId('event-title-input'), 'Doctor');
  }

  return { ...harness, onWeekRender, openAndRenameEvent };
}

async function closeDialog(choiceIndex?: number) {
  await waitFor(() => expect(useDialogQueue.getState().requests).toHaveLength(1));
  await act(async () => useDialogQueue.getState().requests[0]?.close(choiceIndex));
}

test.each(Object.entries(messages.errorCauses))(
  'the error %s is shown inline and keeps the input',
  async (code, cause) => {
    const { store, openAndRenameEvent } = await renderApp();
    jest
      .spyOn(store, 'updateEvent')
      .mockRejectedValue(new CalendarError(code as CalendarErrorCode, 'Injected failure'));
    await openAndRenameEvent();
    fireEvent.press(screen.getByTestId('save-button'));

    expect(await screen.findByTestId('write-error')).toHaveTextContent(cause, { exact: false });
    expect(screen.getByTestId('event-title-input')).toHaveDisplayValue('Doctor');
    const isPartialWrite = ['copyRemains', 'occurrencesMissing', 'unverifiedWrite'].includes(code);
    expect(
      screen.getByRole('button', { name: 'Save', disabled: isPartialWrite }),
    ).toBeOnTheScreen();
  },
);

test('a native dismissal with unsaved changes is prevented and asks first', async () => {
  const { openAndRenameEvent } = await renderApp();
  await openAndRenameEvent();
  const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  fireEvent(nativeScreen!, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  await closeDialog();
  expect(screen.getByTestId('event-title-input')).toHaveDisplayValue('Doctor');
});

test('quick delete and Undo re-render no caller, and keep a private event private on Android', async () => {
  const { fake, getStoredEvents, onWeekRender } = await renderApp();
  onWeekRender.mockClear();
  fireEvent.press(screen.getByRole('button'));
  await closeDialog(0);
  await waitFor(() => expect(useSnackbar.getState().undoOffer).toBeDefined());
  expect(getStoredEvents()).toEqual([]);

  acceptUndoOffer();
  await waitFor(() => expect(getStoredEvents()).toHaveLength(1));
  const { accessLevel } = fake.table.getRow(getStoredEvents()[0]!.id)!;
  expect(accessLevel).toBe(Platform.OS === 'android' ? 'private' : undefined);
  expect(onWeekRender).not.toHaveBeenCalled();
});

test('a stored draft of version 1 reopens and saves', async () => {
  const { fakeStorage, getStoredEvents } = await renderApp({
    eventDraft: JSON.stringify(draftFixture),
  });
  fireEvent.press(await screen.findByTestId('save-button'));
  await waitFor(() => expect(screen.queryByTestId('event-editor')).not.toBeOnTheScreen());

  expect(getStoredEvents().filter(({ title }) => title === 'Yoga')).toMatchObject(
    ['12', '26'].map((day) => ({
      calendarId: 'family',
      startDate: `2027-05-${day}T08:00:00.000Z`,
      location: 'Studio',
      notes: 'Bring a mat',
      alarmOffsets: [-30],
    })),
  );
  expect(fakeStorage.records.has('eventDraft')).toBe(false);
});

test.each(['{"version":1,', '{"version":2,"state":{}}'])(
  'the unreadable draft %s is backed up and reported',
  async (text) => {
    const { fakeStorage } = await renderApp({ eventDraft: text });
    await waitFor(() => expect([...fakeStorage.records]).toEqual([['backup:eventDraft:1', text]]));
    expect(useSnackbar.getState().message).toBe(messages.notices.draftUnreadable);
    dismissMessage();
  },
);
