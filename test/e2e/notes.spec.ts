import { expect, getDayCell, leaveAndReturn, pickDate, test, VIEWPORTS } from './support/app';
import { getNoteRow, getStoredNotes, openNotes, relaunchToNotes, swipeLeft } from './support/notes';

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test(`the day icon appears, updates and disappears on a ${sizeName}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openNotes(page, []);
    await expect(page.getByText('No notes yet')).toBeVisible();
    await page.getByTestId('add-note-button').click();
    await page.getByTestId('note-title-input').fill('Call the plumber');
    await page.getByTestId('note-date-button').click();
    await page.getByTestId('date-picker-confirm-button').click();
    await page.getByTestId('save-button').click();
    await page.getByTestId('tab-week').click();
    const todayIcon = getDayCell(page, '2027-03-31').getByTestId('note-button');
    await expect(todayIcon).toHaveAccessibleName(/Call the plumber/);

    await todayIcon.click();
    await page.getByTestId('note-title-input').fill('Pay the plumber');
    await page.getByTestId('back-button').click();
    await expect(todayIcon).toHaveAccessibleName(/Pay the plumber/);

    await todayIcon.click();
    await page.getByTestId('note-date-button').click();
    await pickDate(page, '2027-04-02');
    await page.getByTestId('back-button').click();
    await expect(todayIcon).toHaveCount(0);

    await getDayCell(page, '2027-04-02').getByTestId('note-button').click();
    await page.getByRole('button', { name: 'Delete note' }).click();
    await expect(getDayCell(page, '2027-04-02')).toBeVisible();
    await expect(page.getByTestId('note-button')).toHaveCount(0);
    expect(await getStoredNotes(page)).toEqual([]);
  });
}

test.describe('list', () => {
  test('shows title, first line and updated date, and searches the whole text', async ({
    page,
  }) => {
    await openNotes(page);
    await expect(page.getByTestId('note-row')).toHaveText([
      /^Market listApplesUpdated today, 08:5\d$/,
      'Gift ideasCafé voucherUpdated 30 Mar 2027',
      'PackingTentUpdated 29 Mar 2027',
    ]);
    const searchInput = page.getByRole('textbox', { name: 'Search notes' });
    await searchInput.fill('RYE');
    await expect(page.getByTestId('note-row')).toHaveText([/Market list/]);
    await searchInput.fill('cafe');
    await expect(page.getByTestId('note-row')).toHaveText([/Gift ideas/]);
    await searchInput.fill('zebra');
    await expect(page.getByText('Nothing matches your search.')).toBeVisible();
  });

  test('a swipe deletes a note and Undo restores it unchanged', async ({ page }) => {
    await openNotes(page);
    const storedNotes = await getStoredNotes(page);
    await swipeLeft(getNoteRow(page, 'Gift ideas'), 220);
    await expect(page.getByTestId('snackbar')).toContainText('“Gift ideas” deleted');
    await expect(getNoteRow(page, 'Gift ideas')).toHaveCount(0);
    await page.getByTestId('undo-button').click();
    await expect(getNoteRow(page, 'Gift ideas')).toBeInViewport({ ratio: 0.99 });
    expect(await getStoredNotes(page)).toEqual(storedNotes);
    await getNoteRow(page, 'Gift ideas').click();
    await expect(page.getByTestId('note-body-input')).toHaveValue('Café voucher');
  });

  test('Undo after two swipes restores the second note only', async ({ page }) => {
    await openNotes(page);
    for (const title of ['Market list', 'Gift ideas']) {
      await swipeLeft(getNoteRow(page, title), 220);
      await expect(getNoteRow(page, title)).toHaveCount(0);
    }
    await page.getByTestId('undo-button').click();
    await relaunchToNotes(page);
    await expect(page.getByTestId('note-row')).toHaveText([/Gift ideas/, /Packing/]);
  });

  test('a short swipe neither deletes nor opens the note', async ({ page }) => {
    await openNotes(page);
    const row = getNoteRow(page, 'Packing');
    await swipeLeft(row, 40);
    await page.clock.runFor(1_000);
    await expect(page.getByTestId('note-editor')).toHaveCount(0);
    await row.click();
    await expect(page.getByTestId('note-title-input')).toHaveValue('Packing');
  });

  test('a swipe that returns to its start does not open the note', async ({ page }) => {
    await openNotes(page);
    await swipeLeft(getNoteRow(page, 'Packing'), 150, 0);
    await page.clock.runFor(1_000);
    await expect(page.getByTestId('note-editor')).toHaveCount(0);
    await expect(getNoteRow(page, 'Packing')).toBeVisible();
  });

  test('mounts few rows, keeps its position and shows a new note at the top', async ({ page }) => {
    const notes = Array.from({ length: 300 }, (_, index) => ({
      title: `N${index}.`,
      body: 'Text',
    }));
    await openNotes(page, notes);
    await getNoteRow(page, 'N0.').hover();
    await page.mouse.wheel(0, 3_000);
    await expect(getNoteRow(page, 'N0.')).not.toBeInViewport();
    await page.clock.runFor(1_000);
    await page.mouse.click(200, 400);
    const openedTitle = await page.getByTestId('note-title-input').inputValue();
    await page.clock.runFor(1_000);
    expect(await page.getByTestId('note-row').count()).toBeLessThan(40);
    await page.getByTestId('back-button').click();
    await page.clock.runFor(1_000);
    await expect(getNoteRow(page, openedTitle)).toBeInViewport();

    await page.getByTestId('add-note-button').click();
    await page.getByTestId('note-title-input').fill('Newest');
    await page.getByTestId('save-button').click();
    await expect(getNoteRow(page, 'Newest')).toBeInViewport();
    expect(await page.getByTestId('note-row').count()).toBeLessThan(40);
  });
});

test.describe('editor', () => {
  test('typed text survives backgrounding and a relaunch', async ({ page }) => {
    await openNotes(page, []);
    await page.getByTestId('add-note-button').click();
    const bodyInput = page.getByTestId('note-body-input');
    await expect(page.getByTestId('note-title-input')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(bodyInput).toBeFocused();
    await bodyInput.pressSequentially('Call Mira\nabout');
    await leaveAndReturn(page);
    await bodyInput.pressSequentially(' Friday');
    await relaunchToNotes(page);
    await getNoteRow(page, 'Call Mira').click();
    await expect(page.getByTestId('note-title-input')).toHaveValue('Call Mira');
    await expect(bodyInput).toHaveValue('Call Mira\nabout Friday');
  });

  test('opening writes nothing and a keystroke writes only that note', async ({ page }) => {
    await openNotes(page);
    const takeNoteKeys = async () =>
      (await page.evaluate(() => devControls.takeWrittenKeys())).filter((key) => /note/.test(key));
    await takeNoteKeys();
    await getNoteRow(page, 'Gift ideas').click();
    await page.getByTestId('note-body-input').click();
    expect(await takeNoteKeys()).toEqual([]);
    await page.keyboard.press('s');
    const [editedNote] = await getStoredNotes(page);
    expect(editedNote?.body).toBe('Café vouchers');
    expect(await takeNoteKeys()).toEqual([`note:${editedNote?.id}`]);
  });

  test('text over the limits gets a message and survives Back and a relaunch', async ({ page }) => {
    const [title, body] = ['👨‍👩‍👧'.repeat(81), `${'b'.repeat(10_000)}END`];
    const titleInput = page.getByTestId('note-title-input');
    const bodyInput = page.getByTestId('note-body-input');
    await openNotes(page, []);
    await page.getByTestId('add-note-button').click();
    await titleInput.fill(title);
    await bodyInput.fill(body);
    await expect(page.getByRole('alert')).toHaveText([
      /^1 character over the limit of 80\./,
      /^3 characters over the limit of 10,000\./,
    ]);
    await page.getByTestId('back-button').click();
    await relaunchToNotes(page);
    await getNoteRow(page, 'Too long').click();
    await expect(titleInput).toHaveValue(title);
    await expect(bodyInput).toHaveValue(body);

    await titleInput.fill('Short');
    await bodyInput.fill(body.slice(3));
    await expect(page.getByText('10,000 / 10,000')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
    expect((await getStoredNotes(page))[0]).not.toHaveProperty('overflow');
  });

  test('refuses a paste that could not be read back, and keeps the note', async ({ page }) => {
    await openNotes(page);
    await getNoteRow(page, 'Packing').click();
    await page.getByTestId('note-body-input').fill('word '.repeat(60_001));
    await expect(page.getByTestId('dialog')).toContainText('it was not inserted');
    await page.getByTestId('dismiss-button').click();
    await expect(page.getByTestId('note-body-input')).toHaveValue('Tent');
  });

  test('discards a new note that is left blank', async ({ page }) => {
    await openNotes(page, []);
    await page.getByTestId('add-note-button').click();
    await page.getByTestId('note-title-input').fill('A');
    await page.getByTestId('note-title-input').fill(' ');
    await page.getByTestId('back-button').click();
    await expect(page.getByText('No notes yet')).toBeVisible();
    expect(await getStoredNotes(page)).toEqual([]);
  });

  test('deletes an emptied note on leaving, and Undo restores its whole text', async ({ page }) => {
    await openNotes(page);
    const storedNotes = await getStoredNotes(page);
    await getNoteRow(page, 'Packing').click();
    await page.getByTestId('note-title-input').clear();
    await page.getByTestId('note-body-input').fill('T');
    await page.getByTestId('note-body-input').clear();
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('note-row')).toHaveCount(2);
    await page.getByTestId('undo-button').click();
    expect(await getStoredNotes(page)).toEqual(storedNotes);
  });

  test('removes the date of a note', async ({ page }) => {
    await openNotes(page, [{ title: 'Passport', body: '', date: '2028-02-29' }]);
    await getNoteRow(page, '29 Feb 2028').click();
    await page.getByRole('button', { name: 'Remove date' }).click();
    await expect(page.getByTestId('note-date-button')).toHaveAccessibleName('Date: No date');
    expect((await getStoredNotes(page))[0]).not.toHaveProperty('date');
  });
});
