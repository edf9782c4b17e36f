import type { DeviceLocale } from '@/services/device/Device';
import { createFakeStorage } from '@/test/fakes/fakeStorage';
import settingsV1 from '@/test/fixtures/storage/settings.v1.json';

const STORED_TEXT = JSON.stringify(settingsV1);
const GERMAN_LOCALE: DeviceLocale = {
  languageCodes: ['de'],
  regionCode: 'DE',
  timeZone: 'Europe/Berlin',
  firstWeekday: 'mon',
  uses24HourClock: true,
};

/** Imports the store with the state of a new launch and hydrates it. */
async function launchSettingsStore({ storage } = createFakeStorage(), locale = GERMAN_LOCALE) {
  jest.resetModules();
  const store = jest.requireActual<typeof import('@/stores/settings')>('@/stores/settings');
  await store.hydrateSettings(storage, locale);
  return {
    getSettings: store.useSettings.getState,
    getFailure: () => store.useSettingsFailure.getState().failure,
    async saveSettings(...parameters: Parameters<typeof store.updateSettings>) {
      store.updateSettings(...parameters);
      await new Promise((resolve) => setTimeout(resolve));
    },
  };
}

describe('initial values', () => {
  it.each([
    [{}, { firstWeekday: 'mon', timeFormat: 'h24', holidayCountry: 'DE' }],
    [
      { regionCode: 'US', firstWeekday: 'sun', uses24HourClock: false } as const,
      { firstWeekday: 'sun', timeFormat: 'h12', holidayCountry: 'US' },
    ],
    [{ regionCode: null }, { holidayCountry: undefined }],
  ])('follow the locale %j', async (localeOverrides, expected) => {
    const store = await launchSettingsStore(undefined, { ...GERMAN_LOCALE, ...localeOverrides });
    expect(store.getSettings()).toMatchObject({
      ...expected,
      language: 'system',
      colorScheme: 'system',
      holidaysOn: true,
      moonOn: true,
      schoolOn: false,
    });
    expect(store.getFailure()).toBeUndefined();
  });

  it('fill only the fields that the record omits', async () => {
    const store = await launchSettingsStore(
      createFakeStorage({ settings: '{"version":1,"state":{"firstWeekday":"sun"}}' }),
    );
    expect(store.getSettings()).toMatchObject({ firstWeekday: 'sun', holidayCountry: 'DE' });
  });
});

describe('storage', () => {
  it('opens a version 1 record', async () => {
    const store = await launchSettingsStore(createFakeStorage({ settings: STORED_TEXT }));
    expect(store.getSettings()).toMatchObject(settingsV1.state);
    expect(store.getFailure()).toBeUndefined();
  });

  it('keeps changed and cleared fields after a relaunch', async () => {
    const fakeStorage = createFakeStorage({ settings: STORED_TEXT });
    const store = await launchSettingsStore(fakeStorage);
    await store.saveSettings({ palette: 'ivory', holidaySubdivision: undefined });
    const settings = (await launchSettingsStore(fakeStorage)).getSettings();
    expect(settings).toMatchObject({ palette: 'ivory', holidayCountry: 'AT' });
    expect(settings.holidaySubdivision).toBeUndefined();
  });

  it('writes nothing after a failed read', async () => {
    const fakeStorage = createFakeStorage({ settings: STORED_TEXT });
    fakeStorage.setFaults({ readPrefix: '' });
    const store = await launchSettingsStore(fakeStorage);
    fakeStorage.setFaults({});
    await store.saveSettings({ palette: 'ivory' });
    expect(store.getFailure()).toBe('readFailed');
    expect(store.getSettings()).toMatchObject({ palette: 'ivory', holidayCountry: 'DE' });
    expect(Object.fromEntries(fakeStorage.records)).toEqual({ settings: STORED_TEXT });
  });

  it.each([
    ['corrupt JSON', STORED_TEXT.slice(0, 40)],
    ['an invalid value', '{"version":1,"state":{"palette":"neon"}}'],
    ['a newer version', JSON.stringify({ ...settingsV1, version: 2 })],
  ])('backs up a record with %s before replacing it', async (_description, text) => {
    const fakeStorage = createFakeStorage({ settings: text, 'backup:settings:1': 'earlier' });
    await launchSettingsStore(fakeStorage);
    const store = await launchSettingsStore(fakeStorage);
    expect(store.getFailure()).toBe('unreadable');
    expect(store.getSettings().palette).toBe('lavender');

    await store.saveSettings({ palette: 'ivory' });
    expect(Object.fromEntries(fakeStorage.records)).toEqual({
      settings: expect.stringContaining('"palette":"ivory"'),
      'backup:settings:1': 'earlier',
      'backup:settings:2': text,
    });
  });

  it('keeps a corrupt record whose backup failed', async () => {
    const fakeStorage = createFakeStorage({ settings: '{' });
    fakeStorage.setFaults({ writePrefix: 'backup:' });
    const store = await launchSettingsStore(fakeStorage);
    await store.saveSettings({ palette: 'ivory' });
    expect(store.getFailure()).toBe('readFailed');
    expect(Object.fromEntries(fakeStorage.records)).toEqual({ settings: '{' });
  });

  it('reports a failed write and stores its change with the next one', async () => {
    const fakeStorage = createFakeStorage({ settings: STORED_TEXT });
    const store = await launchSettingsStore(fakeStorage);
    fakeStorage.setFaults({ writePrefix: '' });
    await store.saveSettings({ palette: 'ivory' });
    expect(store.getFailure()).toBe('writeFailed');
    expect(fakeStorage.records.get('settings')).toBe(STORED_TEXT);

    fakeStorage.setFaults({});
    await store.saveSettings({ moonOn: true });
    expect((await launchSettingsStore(fakeStorage)).getSettings()).toMatchObject({
      palette: 'ivory',
      moonOn: true,
    });
  });
});
