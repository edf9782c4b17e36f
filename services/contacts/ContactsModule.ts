import type * as ExpoContacts from 'expo-contacts/legacy';

/** The part of expo-contacts that the adapter uses. The package root's versions of these throw. */
export type ContactsModule = Pick<
  typeof ExpoContacts,
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
  | 'getContactsAsync'
  | 'addContactsChangeListener'
>;

/** Android also returns `rawDates`, which the package's declarations omit. */
export type NativeContact = ExpoContacts.ExistingContact & {
  rawDates?: { type: string | null; value: string | null }[];
};
