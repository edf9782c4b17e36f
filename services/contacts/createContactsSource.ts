import type { ContactsPermissionResponse } from 'expo-contacts/legacy';

import type { PermissionState } from '@/services/permission';
import type { PlatformName } from '@/services/platform';

import { readContactBirthdays } from './contactMapping';
import type { ContactsModule } from './ContactsModule';
import type { ContactBirthdays, ContactsSource } from './ContactsSource';

/** An account synchronization signals once for each changed contact. */
const CHANGE_DEBOUNCE_MS = 500;

function toPermissionState(response: ContactsPermissionResponse): PermissionState {
  const { status, canAskAgain, accessPrivileges } = response;
  return { status, canAskAgain, isLimited: accessPrivileges === 'limited' };
}

/** iOS rejects the whole query with this code if it includes notes without the entitlement. */
function isSerializationError(error: unknown): boolean {
  return (error as { code?: unknown } | null)?.code === 'ERR_CONTACT_SERIALIZATION';
}

export function createContactsSource(
  contactsModule: ContactsModule,
  platform: PlatformName,
): ContactsSource {
  async function queryBirthdays(areNotesRestricted: boolean): Promise<ContactBirthdays> {
    // There is no `pageSize`, because each page rescans all contacts.
    const { data } = await contactsModule.getContactsAsync({
      fields: areNotesRestricted ? ['name', 'birthday'] : ['name', 'birthday', 'note'],
    });
    const birthdays = data.flatMap((contact) => readContactBirthdays(contact, platform));
    return { birthdays, areNotesRestricted };
  }

  function addChangeListener(listener: () => void) {
    try {
      return contactsModule.addContactsChangeListener(listener);
    } catch {
      // Android throws if the permission was revoked since it was last read.
      return undefined;
    }
  }

  return {
    getPermission: () => contactsModule.getPermissionsAsync().then(toPermissionState),
    requestPermission: () => contactsModule.requestPermissionsAsync().then(toPermissionState),
    async listBirthdays() {
      try {
        return await queryBirthdays(false);
      } catch (error) {
        if (!isSerializationError(error)) throw error;
        return queryBirthdays(true);
      }
    },
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const subscription = addChangeListener(() => {
        clearTimeout(timer);
        timer = setTimeout(listener, CHANGE_DEBOUNCE_MS);
      });
      return () => {
        clearTimeout(timer);
        subscription?.remove();
      };
    },
  };
}
