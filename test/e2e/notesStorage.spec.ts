import type { Page } from '@playwright/test';

import { expect, leaveAndReturn, openApp, relaunchApp, test } from './support/app';
import { getNoteRow, getStoredNotes, NOTES, openNotes, relaunchToNotes } from './support/notes';

/** Applies `readPrefix` on the next launch, before the app reads anything. */
async function failReadsAtLaunch(page: Page, readPrefix: string) {
  await page.addInitScript(`{
    let controls;
    Object.defineProperty(globalThis, 'devControls', {
      get: () => controls,
      set(value) {
        controls = value;
        controls.setStorageFaults(${JSON.stringify({ readPrefix })});
      },
    });
  }`);
}

async function restoreFile(page: Page, name: string, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore notes' }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

async function openSettingsFromNotes(page: Page) {
  await page.getByTestId('tab-week').click();
  await page.getByTestId('settings-button').click();
}

test('a failed write is shown, keeps the text and is retried', async ({ page }) => {
  await openNotes(page);
  await getNoteRow(page, 'Gift ideas').click();
  await page.evaluate(() => devControls.setStorageFaults({ writePrefix: 'note:' }));
  await page.getByTestId('note-body-input').fill('Concert tickets');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await page.getByTestId('back-button').click();
  await expect(getNoteRow(page, 'Concert tickets')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  expect((await getStoredNotes(page))[0]?.body).toBe('Café voucher');

  await page.evaluate(() => devControls.setStorageFaults({}));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await getStoredNotes(page))[0]?.body).toBe('Concert tickets');
});

test('the reload for a new time zone waits until the note is stored', async ({ page }) => {
  await openNotes(page);
  await getNoteRow(page, 'Gift ideas').click();
  await page.evaluate(() => devControls.setStorageFaults({ writePrefix: 'note:' }));
  await page.getByTestId('note-body-input').fill('Concert tickets');
  await leaveAndReturn(page, () =>
    page.evaluate(
      `void (Intl.DateTimeFormat.prototype.resolvedOptions = () => ({ timeZone: 'Europe/Lisbon' }))`,
    ),
  );
  await page.clock.runFor(1_000);
  await expect(page.getByTestId('note-body-input')).toHaveValue('Concert tickets');

  await page.evaluate(() => devControls.setStorageFaults({}));
  await Promise.all([page.waitForEvent('load'), page.clock.fastForward(60_000)]);
  await page.getByTestId('tab-notes').click();
  await expect(getNoteRow(page, 'Concert tickets')).toBeVisible();
});

test('a note that fails to load is reported, kept and loaded by Retry', async ({ page }) => {
  await openNotes(page);
  const [unreadNote] = await getStoredNotes(page);
  await failReadsAtLaunch(page, `note:${unreadNote?.id}`);
  await relaunchApp(page);
  await expect(page.getByTestId('snackbar')).toContainText('1 note could not be loaded');
  await page.getByTestId('tab-notes').click();
  await getNoteRow(page, 'Packing').click();
  await page.getByTestId('note-body-input').fill('Stove');
  await page.getByTestId('back-button').click();
  await expect(page.getByRole('alert')).toContainText('1 note could not be loaded');

  await page.evaluate(() => devControls.setStorageFaults({}));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getNoteRow(page, 'Gift ideas')).toBeVisible();
  await expect(getNoteRow(page, 'Stove')).toBeVisible();
});

test('notes that all fail to load are not called missing', async ({ page }) => {
  await failReadsAtLaunch(page, 'note:');
  await openNotes(page);
  await expect(page.getByTestId('notes-screen')).toContainText('Your notes could not be loaded.');
  await page.evaluate(() => devControls.setStorageFaults({}));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('note-row')).toHaveCount(3);
});

test('corrupt and newer records are reported, also before a backup, and kept', async ({ page }) => {
  const records = { 'note:corrupt': '{"version":1,"sta', 'note:newer': '{"version":2,"state":{}}' };
  await openNotes(page);
  for (const entry of Object.entries(records)) {
    await page.evaluate(([key, text]) => devControls.setStoredRecord(key, text), entry);
  }
  await relaunchToNotes(page);
  await expect(page.getByRole('alert')).toContainText('2 notes are damaged or need a newer');
  await expect(page.getByTestId('note-row')).toHaveCount(3);
  await openSettingsFromNotes(page);
  await page.getByRole('button', { name: 'Back up notes' }).click();
  await expect(page.getByTestId('dialog')).toContainText('2 notes could not be loaded');
  expect(await page.evaluate(() => devControls.getStoredRecords())).toMatchObject(records);
});

test('a restore returns a deleted note and keeps a later edit', async ({ page }) => {
  await openNotes(page);
  await openSettingsFromNotes(page);
  await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Back up notes' }).click(),
  ]);
  const { fileName, content } = await page.evaluate(() => devControls.getSharedFiles()[0]!);
  expect(fileName).toBe('weekleaf-notes-2027-03-31.json');

  await relaunchToNotes(page);
  await getNoteRow(page, 'Packing').click();
  await page.getByRole('button', { name: 'Delete note' }).click();
  await getNoteRow(page, 'Gift ideas').click();
  await page.getByTestId('note-body-input').fill('Edited later');
  await relaunchApp(page);
  await page.getByTestId('settings-button').click();
  await restoreFile(page, fileName, content);
  await expect(page.getByTestId('dialog')).toContainText(
    '1 note added. 2 notes were already up to date.',
  );
  const storedBodies = (await getStoredNotes(page)).map(({ body }) => body);
  expect(storedBodies).toEqual(['Edited later', 'Apples\nRye bread', 'Tent']);
});

test('a wrong file is refused with its cause and changes nothing', async ({ page }) => {
  await openApp(page, { notes: NOTES });
  const storedNotes = await getStoredNotes(page);
  await page.getByTestId('settings-button').click();
  for (const [content, expectedCause] of [
    ['BEGIN:VCALENDAR', 'is not a Weekleaf notes backup'],
    ['{"format":"weekleaf-notes","version":2}', 'comes from a newer version'],
    ['{"format":"weekleaf-notes","version":1,"notes":[{}]}', 'contains a damaged note'],
  ] as const) {
    await restoreFile(page, 'a&b.json', content);
    await expect(page.getByTestId('dialog')).toContainText(`“a&b.json” ${expectedCause}`);
    await page.getByTestId('dismiss-button').click();
  }
  expect(await getStoredNotes(page)).toEqual(storedNotes);
});
