import { expect, openApp, test } from './support/app';
import { findAxeViolations } from './support/axe';
import { getNoteRow, NOTES } from './support/notes';

const ERROR_MESSAGE = 'Injected render error';
const CASES = [
  { name: 'a tab', testIds: ['tab-notes'] },
  { name: 'a stacked screen', testIds: ['search-button'] },
  { name: 'an overlay', testIds: ['settings-button', 'holiday-country-button'] },
];

/** Every searchable list normalizes a non-ASCII query while it renders. */
async function causeRenderError(page) {
  await page.evaluate((message) => {
    const { normalize } = String.prototype;
    Reflect.set(String.prototype, 'normalize', function (this: string, form) {
      if (this.includes('☠')) throw new Error(message);
      return normalize.call(this, form);
    });
  }, ERROR_MESSAGE);
  await page.locator('input:visible').fill('☠');
  await expect(page.getByTestId('screen-error')).toContainText('This screen could not be shown.');
}

test.afterEach(({ consoleProblems }) => {
  const loggedProblems = consoleProblems.splice(0);
  expect(loggedProblems.filter((problem) => !problem.includes(ERROR_MESSAGE))).toEqual([]);
});

for (const { name, testIds } of CASES) {
  test(`a render error in ${name} leads back to the current week`, async ({ page }) => {
    await openApp(page, { notes: NOTES });
    for (const testId of ['next-week-button', ...testIds]) await page.getByTestId(testId).click();
    await causeRenderError(page);

    await page.getByRole('button', { name: 'Back to this week' }).click();
    await expect(page.getByTestId('screen-error')).toBeHidden();
    await expect(page.getByTestId('tab-week')).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByTestId('week-number')).toHaveText('W 13');
    await page.getByTestId('tab-notes').click();
    await expect(getNoteRow(page, 'Packing')).toBeVisible();
  });
}

test('a render error in a tab keeps the tab bar, and Retry shows the tab again', async ({
  page,
}) => {
  await openApp(page, { notes: NOTES });
  await page.getByTestId('tab-notes').click();
  await causeRenderError(page);
  await expect(page.getByTestId('tab-week')).toBeVisible();
  expect(await findAxeViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getNoteRow(page, 'Packing')).toBeVisible();
});
