import type { Locator, Page } from '@playwright/test';

import type { DevNote } from '@/dev/DevScenario';
import type { Note } from '@/domain/note';

import { openApp, relaunchApp } from './app';

export const NOTES: DevNote[] = [
  { title: 'Market list', body: 'Apples\nRye bread' },
  { title: 'Gift ideas', body: 'Café voucher' },
  { title: 'Packing', body: 'Tent' },
];

export async function openNotes(page: Page, notes = NOTES) {
  await openApp(page, { notes });
  await page.getByTestId('tab-notes').click();
}

export async function relaunchToNotes(page: Page) {
  await relaunchApp(page);
  await page.getByTestId('tab-notes').click();
}

export function getNoteRow(page: Page, text: string) {
  return page.getByTestId('note-row').filter({ hasText: text });
}

/** The stored notes, sorted by title. */
export async function getStoredNotes(page: Page): Promise<Note[]> {
  const records = await page.evaluate(() => devControls.getStoredRecords());
  return Object.entries(records)
    .filter(([key]) => key.startsWith('note:'))
    .map(([, text]) => JSON.parse(text).state)
    .sort((first, second) => first.title.localeCompare(second.title));
}

/** Drags through the points that lie `distances` to the left of the start. */
export async function swipeLeft(row: Locator, ...distances: number[]) {
  const { mouse } = row.page();
  await row.hover();
  const box = (await row.boundingBox())!;
  const [startX, y] = [box.x + box.width - 20, box.y + box.height / 2];
  await mouse.move(startX, y);
  await mouse.down();
  for (const distance of distances) await mouse.move(startX - distance, y, { steps: 12 });
  await mouse.up();
}
