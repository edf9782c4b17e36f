import { expect, getDayCell, leaveAndReturn, openApp, PLATFORMS, test } from './support/app';
import { changePermission } from './support/system';

function createContact(name, day, month, year = undefined) {
  return { id: name, name, birthday: { day, month, year } };
}

const JONAS = createContact('Jonas Weber', 31, 3, 2019);
const LENA_NOTE = { title: 'Family', body: '#02.04.1990#Lena#' };

const getScreen = (page) => page.getByTestId('birthdays-screen');
const getRows = (page) => page.getByTestId('birthday-row');

async function openAllBirthdays(page) {
  await page.getByTestId('tab-birthdays').click();
  await page.getByTestId('birthday-filter-all').click();
}

for (const platform of PLATFORMS) {
  test.describe(platform, () => {
    test('lists a well-formed entry of a contact note and opens its week', async ({ page }) => {
      const contacts = [{ id: 'sam', name: 'Sam', note: '#12.05.1990#Lena# and #1.5.90#X#' }];
      await openApp(page, { platform, contacts });
      await openAllBirthdays(page);
      await expect(getRows(page)).toHaveText([/12\s*May\s*Lena\s*turns 37 · note\s*in 42 days/]);

      await getRows(page).click();
      await expect(page.getByTestId('week-number')).toHaveText('W 19');
      await expect(getDayCell(page, '2027-05-12')).toContainText('Lena turns 37');
    });

    test('Next 30 days omits later birthdays, and All can be searched', async ({ page }) => {
      const contacts = [createContact('Mira Novak', 10, 4), createContact('Zoë Berg', 10, 5, 1985)];
      await openApp(page, { platform, contacts });
      await page.getByTestId('tab-birthdays').click();
      await expect(getRows(page)).toHaveText([/Mira Novak\s*— · contact\s*in 10 days/]);

      await page.getByTestId('birthday-filter-all').click();
      await expect(getRows(page)).toHaveText([/Mira Novak/, /Zoë Berg.*in 40 days/]);
      await page.getByTestId('birthday-search-input').fill('berg ZOE');
      await expect(getRows(page)).toHaveText([/Zoë Berg/]);
      await page.getByTestId('birthday-search-input').fill('nobody');
      await expect(getScreen(page)).toContainText('Nothing matches your search.');
      await page.getByTestId('birthday-filter-upcoming').click();
      await expect(getRows(page)).toHaveText([/Mira Novak/]);
    });

    test('merges duplicate birthdays and keeps a twin', async ({ page }) => {
      const contacts = ['Mika Berg', 'Berg Mika', 'Toni Berg'].map((name) => ({
        ...createContact(name, 13, 5, 1990),
        note: '#13.05.1990#Mika Berg#',
      }));
      await openApp(page, { platform, contacts });
      await openAllBirthdays(page);
      await expect(getRows(page)).toHaveText([/Mika Berg\s*turns 37 · contact/, /Toni Berg/]);
    });

    test('the week shows birthdays and follows changes of the contacts', async ({ page }) => {
      await openApp(page, { platform, contacts: [JONAS], notes: [LENA_NOTE] });
      await expect(getDayCell(page, '2027-03-31')).toContainText('Jonas Weber turns 8');
      await expect(page.getByTestId('week-summary').getByTestId('summary-birthday')).toHaveText([
        /Jonas Weber, 8 · today/,
        /Lena, 37 · in 2 days/,
      ]);

      await page.evaluate((contact) => devControls.setContacts([contact]), createContact('', 1, 4));
      await expect(getDayCell(page, '2027-04-01')).toContainText('(No name)');
      await expect(getDayCell(page, '2027-03-31')).not.toContainText('Jonas');
    });

    test('contact birthdays follow the permission and note birthdays stay', async ({ page }) => {
      await openApp(page, {
        platform,
        contacts: [JONAS],
        notes: [LENA_NOTE],
        permissions: { contacts: 'undetermined' },
        settings: { hasPassedPermissionGate: true },
      });
      await page.getByTestId('tab-birthdays').click();
      await expect(getScreen(page)).toContainText('Contacts access needed');
      await expect(getRows(page)).toHaveText([/Lena/]);

      await getScreen(page).getByRole('button', { name: 'Allow Contacts' }).click();
      await expect(getRows(page)).toHaveCount(2);
      await expect(getScreen(page)).not.toContainText('Contacts access needed');

      await changePermission(page, 'contacts', 'denied');
      await expect(getRows(page)).toHaveText([/Lena/]);
      await getScreen(page).getByRole('button', { name: 'Open system settings' }).click();
      await expect(getRows(page)).toHaveCount(2);
      await expect(getScreen(page).getByRole('alert')).toBeHidden();
    });

    test('a failed read keeps the list and offers Retry', async ({ page }) => {
      await openApp(page, { platform, contacts: [JONAS] });
      await page.getByTestId('tab-birthdays').click();
      await expect(getRows(page)).toHaveCount(1);
      await leaveAndReturn(page, () =>
        page.evaluate(() => devControls.setContactsReadFailing(true)),
      );
      await expect(getScreen(page).getByRole('alert')).toHaveText(
        'Your contacts could not be read.',
      );
      await expect(getRows(page)).toHaveCount(1);

      await page.evaluate(() => devControls.setContactsReadFailing(false));
      await getScreen(page).getByRole('button', { name: 'Retry' }).click();
      await expect(getScreen(page).getByRole('alert')).toBeHidden();
    });
  });
}

test('the example of the empty state adds a birthday when written in a note', async ({ page }) => {
  await openApp(page);
  await openAllBirthdays(page);
  const example = await getScreen(page)
    .getByText(/^#.+#$/)
    .innerText();
  await page.getByRole('button', { name: 'Write a note' }).click();
  await page.getByTestId('note-body-input').fill(example);
  await page.getByTestId('save-button').click();
  await expect(getRows(page)).toHaveText([/Rosa\s*turns 75 · note/]);
});

test('the countdown advances at midnight', async ({ page }) => {
  await openApp(page, { contacts: [JONAS] }, '2027-03-31T23:50:00+02:00');
  await openAllBirthdays(page);
  await expect(getRows(page)).toHaveText([/turns 8.*today/]);
  await page.clock.fastForward('11:00');
  await expect(getRows(page)).toHaveText([/turns 9.*in 365 days/]);
});

test('Android: shows raw dates without a year, with 1604 and in basic format', async ({ page }) => {
  const contacts = ['--03-30', '1604-03-30', '19480330', 'unknown'].map((value, index) => ({
    id: `${index}`,
    name: `Person ${index}`,
    rawDates: [{ type: 'birthday', value }],
  }));
  await openApp(page, { platform: 'android', contacts }, '2027-03-20T12:00:00+01:00');
  await page.getByTestId('tab-birthdays').click();
  await expect(getRows(page)).toHaveText([
    /—.*in 10 days/,
    /—.*in 10 days/,
    /turns 79.*in 10 days/,
  ]);
});

test('iOS: explains missing contact notes and limited access', async ({ page }) => {
  const contacts = [{ ...JONAS, note: LENA_NOTE.body }];
  await openApp(page, { platform: 'ios', contacts, hasContactNotesEntitlement: false });
  await page.getByTestId('tab-birthdays').click();
  await expect(getRows(page)).toHaveText([/Jonas Weber/]);
  await expect(getScreen(page)).toContainText(
    '#dd.MM.yyyy#Name# also works in Weekleaf’s own notes',
  );

  await leaveAndReturn(page, () => page.evaluate(() => devControls.setSharedContactIds([])));
  await expect(getScreen(page)).toContainText('only the contacts that you have shared');
  await expect(getRows(page)).toHaveCount(0);
});

test('iOS: the Birthdays calendar appears only without contact birthdays', async ({ page }) => {
  const date = '2027-03-31';
  await openApp(page, {
    platform: 'ios',
    contacts: [JONAS],
    calendars: [
      {
        id: 'birthdays',
        title: 'Birthdays',
        color: '#8295AF',
        accountName: 'Other',
        allowsModifications: false,
        isBirthdayCalendar: true,
      },
    ],
    events: [
      {
        id: 'jonas',
        calendarId: 'birthdays',
        title: 'Jonas’s Birthday',
        allDay: true,
        startDate: date,
        endDate: date,
      },
    ],
  });
  const cell = getDayCell(page, date);
  await expect(cell).toContainText('Jonas Weber turns 8');
  await expect(cell.getByTestId('event-row')).toHaveCount(0);

  await changePermission(page, 'contacts', 'denied');
  await expect(cell.getByTestId('event-row')).toContainText('Jonas’s Birthday');
  await expect(cell).not.toContainText('turns 8');
});
