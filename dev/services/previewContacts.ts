import type { PreviewContext } from '@/dev/PreviewContext';

// TODO: implement with the adapter over the fake module.
export function createPreviewContacts({ permissions }: PreviewContext) {
  const contactsSource = {
    getPermission: () => Promise.resolve(permissions.contacts.getResponse()),
    requestPermission: () => Promise.resolve(permissions.contacts.requestAccess()),
  };
  return { contactsSource, controls: {} };
}
