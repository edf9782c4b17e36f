import { createContactsSource } from '@/services/contacts/createContactsSource';
import { createFakeContactsModule } from '@/test/fakes/fakeContactsModule';
import { createFakePermission } from '@/test/fakes/fakePermission';

const SAM = {
  id: 'sam',
  name: 'Sam',
  birthday: { day: 31, month: 12, year: 1988 },
  note: '#12.01.1990#Lena#',
};

function createSource(platform, options) {
  const { contactsModule, controls } = createFakeContactsModule({ platform, ...options });
  return { source: createContactsSource(contactsModule, platform), ...controls };
}

async function readBirthdays(platform, contacts) {
  const { source } = createSource(platform, {
    contacts: contacts.map((contact, index) => ({ id: `${index}`, name: 'Ida', ...contact })),
  });
  return (await source.listBirthdays()).birthdays;
}

afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('%s', (platform) => {
  test('reads the birthday field with one-based months, and the notes field', async () => {
    expect(await createSource(platform, { contacts: [SAM] }).source.listBirthdays()).toEqual({
      areNotesRestricted: false,
      birthdays: [
        { name: 'Sam', day: 31, month: 12, year: 1988, source: 'contact' },
        { name: 'Lena', day: 12, month: 1, year: 1990, source: 'note' },
      ],
    });
  });

  test.each([undefined, 0, 1604])('reads 29 February of year %s without a year', async (year) => {
    expect(await readBirthdays(platform, [{ birthday: { day: 29, month: 2, year } }])).toEqual([
      { name: 'Ida', day: 29, month: 2, source: 'contact' },
    ]);
  });

  test('loads the other contacts if one birthday is invalid', async () => {
    const contacts = [
      { birthday: { day: 31, month: 2, year: 1990 } },
      { birthday: { year: 1990 } },
      {
        rawDates: ['in spring', '1990', '199051', null].map((value) => ({
          type: 'birthday',
          value,
        })),
      },
      SAM,
    ];
    expect(await readBirthdays(platform, contacts)).toMatchObject([
      { name: 'Sam' },
      { name: 'Lena' },
    ]);
  });

  test('replaces a missing name with the company or the empty string', async () => {
    const contact = { name: '', birthday: SAM.birthday };
    expect(
      await readBirthdays(platform, [{ ...contact, company: 'Bakery' }, contact]),
    ).toMatchObject([{ name: 'Bakery' }, { name: '' }]);
  });

  test('rejects a read until the permission is granted', async () => {
    const permission = createFakePermission('undetermined');
    const { source } = createSource(platform, { contacts: [SAM], permission });
    expect(await source.getPermission()).toMatchObject({ status: 'undetermined' });
    await expect(source.listBirthdays()).rejects.toThrow('permission');
    expect(await source.requestPermission()).toMatchObject({ status: 'granted', isLimited: false });
    expect((await source.listBirthdays()).birthdays).toHaveLength(2);
  });

  test('subscribing after a revocation does not throw', () => {
    const { source } = createSource(platform, { permission: createFakePermission('denied') });
    expect(() => source.subscribe(jest.fn())()).not.toThrow();
  });

  test('signals a burst of changes once, and nothing after unsubscribing', () => {
    jest.useFakeTimers();
    const { source, setContacts } = createSource(platform, {});
    const listener = jest.fn();
    const unsubscribe = source.subscribe(listener);
    setContacts([]);
    setContacts([SAM]);
    jest.runAllTimers();
    expect(listener).toHaveBeenCalledTimes(1);

    setContacts([]);
    unsubscribe();
    setContacts([SAM]);
    jest.runAllTimers();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['19480330', 1948],
  ['1948-03-30', 1948],
  ['1948-3-30', 1948],
  ['1948-03-30T00:00:00.000Z', 1948],
  ['19480330T120000Z', 1948],
  ['--03-30', undefined],
  ['--0330', undefined],
  ['1604-03-30', undefined],
])('Android: parses the raw date %s and ignores an anniversary', async (value, year) => {
  const rawDates = [
    { type: 'birthday', value },
    { type: 'anniversary', value: '1975-06-14' },
  ];
  expect(await readBirthdays('android', [{ rawDates }])).toMatchObject([
    { day: 30, month: 3, year },
  ]);
});

test('iOS: reads the birthday field without the notes entitlement', async () => {
  const { source } = createSource('ios', { contacts: [SAM], hasNotesEntitlement: false });
  expect(await source.listBirthdays()).toMatchObject({
    areNotesRestricted: true,
    birthdays: [{ name: 'Sam' }],
  });
});

test('iOS: reports limited access as granted and limited', async () => {
  const { source, setSharedContactIds } = createSource('ios', {});
  setSharedContactIds([]);
  expect(await source.getPermission()).toMatchObject({ status: 'granted', isLimited: true });
});
