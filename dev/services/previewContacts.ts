import type { PreviewContext } from '@/dev/PreviewContext';
import { createContactsSource } from '@/services/contacts/createContactsSource';
import { createFakeContactsModule } from '@/test/fakes/fakeContactsModule';

export function createPreviewContacts({ scenario, platform, permissions }: PreviewContext) {
  const { contactsModule, controls } = createFakeContactsModule({
    platform,
    contacts: scenario.contacts,
    permission: permissions.contacts,
    hasNotesEntitlement: scenario.hasContactNotesEntitlement,
    latencyMs: scenario.latencyMs,
  });
  return { contactsSource: createContactsSource(contactsModule, platform), controls };
}
