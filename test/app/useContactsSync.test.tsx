import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useContactsSync } from '@/app/birthdays/useContactsSync';
import { useShowsContactBirthdays } from '@/app/birthdays/useShowsContactBirthdays';
import { createQueryClient } from '@/app/shell/createQueryClient';
import { createContactsSource } from '@/services/contacts/createContactsSource';
import { ServicesContext } from '@/services/Services';
import { markFirstWeekShown } from '@/stores/startup';
import { createFakeContactsModule } from '@/test/fakes/fakeContactsModule';

jest.useFakeTimers();

test('reads after the first week is shown, and a failure restores the Birthdays calendar', async () => {
  const { contactsModule, controls } = createFakeContactsModule({ platform: 'ios' });
  const readContacts = jest.spyOn(contactsModule, 'getContactsAsync');
  const services = { contactsSource: createContactsSource(contactsModule, 'ios') };
  const queryClient = createQueryClient();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(
    () => {
      useContactsSync();
      return useShowsContactBirthdays();
    },
    { wrapper },
  );
  await waitFor(() => expect(result.current).toBe(true));
  expect(readContacts).not.toHaveBeenCalled();

  controls.setContactsReadFailing(true);
  act(markFirstWeekShown);
  await waitFor(() => expect(result.current).toBe(false));
  expect(readContacts).toHaveBeenCalledTimes(1);
});
