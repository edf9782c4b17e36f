import { createStore, get, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';
import { serializeRecord } from '@/services/versionedRecord';
import { SETTINGS_KEY } from '@/stores/settings';
import { settingsFormat } from '@/stores/settingsSchema';

import type { DevScenario } from './DevScenario';
import type { PreviewContext } from './PreviewContext';
import { seedNotes } from './seedNotes';
import { createPreviewCalendar } from './services/previewCalendar';
import { createPreviewContacts } from './services/previewContacts';
import { PreviewDateTimePicker } from './services/PreviewDateTimePicker';
import { createPreviewDevice } from './services/previewDevice';
import { createPreviewFiles } from './services/previewFiles';
import { createPreviewHolidays } from './services/previewHolidays';
import { createPreviewMail } from './services/previewMail';
import { createPreviewPermissions } from './services/previewPermissions';
import { createPreviewStorage } from './services/previewStorage';

async function seedStorage(storage: KeyValueStorage, { settings, notes = [] }: DevScenario) {
  if (settings) await storage.setItem(SETTINGS_KEY, serializeRecord(settings, settingsFormat));
  await seedNotes(storage, notes);
}

/** Runs the production adapters over fake modules. Each `scenarioName` has its own databases. */
export async function createPreviewServices(scenarioName: string, scenario: DevScenario) {
  const systemStore = createStore(`weekleaf-${scenarioName}-system`, 'records');
  const { storage, controls: storageControls } = createPreviewStorage(
    `weekleaf-${scenarioName}-app`,
  );
  if (!(await get<boolean>('isSeeded', systemStore))) {
    await seedStorage(storage, scenario);
    await set('isSeeded', true, systemStore);
  }

  const { permissions, controls: permissionControls } = await createPreviewPermissions(
    scenario,
    systemStore,
  );
  const platform = scenario.platform ?? 'android';
  const context: PreviewContext = { scenario, platform, permissions, storage, systemStore };
  const calendar = await createPreviewCalendar(context);
  const contacts = createPreviewContacts(context);
  const holidays = createPreviewHolidays(context);
  const device = createPreviewDevice(context);
  const files = createPreviewFiles();
  const mail = createPreviewMail(context, files);

  const services: Services = {
    calendarStore: calendar.calendarStore,
    calendarObserver: calendar.calendarObserver,
    contactsSource: contacts.contactsSource,
    holidayProvider: holidays.holidayProvider,
    mailer: mail.mailer,
    fileExchange: files.fileExchange,
    storage,
    device: device.device,
    DateTimePicker: PreviewDateTimePicker,
  };
  const controls = {
    ...storageControls,
    ...permissionControls,
    ...calendar.controls,
    ...contacts.controls,
    ...holidays.controls,
    ...device.controls,
    ...files.controls,
    ...mail.controls,
  };
  return { services, controls };
}

export type DevControls = Awaited<ReturnType<typeof createPreviewServices>>['controls'];
