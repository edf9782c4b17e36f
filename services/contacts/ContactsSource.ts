import type { Birthday } from '@/domain/birthday';
import type { PermissionGuardedService } from '@/services/permission';

export interface ContactBirthdays {
  /** From the birthday and notes fields, with duplicates and in no particular order. */
  birthdays: Birthday[];
  /** True on iOS if the build lacks the entitlement to read the notes field. */
  areNotesRestricted: boolean;
}

/** Read-only access to the device's contacts. Access must be granted before any other call. */
export interface ContactsSource extends PermissionGuardedService {
  listBirthdays: () => Promise<ContactBirthdays>;
  /** Calls `listener`, debounced, when contacts change. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
