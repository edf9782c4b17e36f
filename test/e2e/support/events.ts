import type { Page } from '@playwright/test';

import { expect, getDayCell, NOW, pickDate, pickTime, pressAndHold } from './app';

export const DENTIST = {
  id: 'dentist',
  calendarId: 'work',
  title: 'Dentist',
  startDate: '2027-03-31T08:00:00.000Z',
  endDate: '2027-03-31T09:00:00.000Z',
  location: 'Market Street 4',
  notes: 'Bring the insurance card',
  alarmOffsets: [-15, -1440],
};

/** Tuesday and Thursday at 16:00, six times from 6 April. */
export const TRAINING = {
  id: 'training',
  calendarId: 'family',
  title: 'Training',
  startDate: '2027-04-06T14:00:00.000Z',
  endDate: '2027-04-06T15:00:00.000Z',
  rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;COUNT=6',
  alarmOffsets: [-30],
};
export const TRAINING_DATES = ['04-06', '04-08', '04-13', '04-15', '04-20', '04-22'];
/** The Monday of the second week of `TRAINING`. */
export const TRAINING_WEEK_NOW = '2027-04-12T09:00:00+02:00';

export function getEventRows(page: Page, date = NOW.slice(0, 10)) {
  return getDayCell(page, date).getByTestId('event-row');
}

export function getEventRow(page: Page, date: string, title: string) {
  return getEventRows(page, date).filter({ hasText: title });
}

/** The occurrences in the device's calendar, ordered by start. */
export async function getStoredEvents(page: Page, endDate = '2027-12-31') {
  const events = await page.evaluate((date) => devControls.getEvents('2027-01-01', date), endDate);
  return events.sort((first, second) => first.startDate.localeCompare(second.startDate));
}

/** The `MM-DD` start of each stored occurrence. */
export async function getStoredDates(page: Page) {
  return (await getStoredEvents(page)).map(({ startDate }) => startDate.slice(5, 10));
}

export async function failNextWrite(page: Page) {
  await page.evaluate(() => devControls.failNextWrite());
}

export async function openNewEvent(page: Page, title: string) {
  await page.getByTestId('add-event-button').click();
  await page.getByTestId('event-title-input').fill(title);
}

/** Opens the editor and waits for the event's details. */
export async function openEvent(page: Page, date: string, title: string) {
  await getEventRow(page, date, title).click();
  await expect(page.getByTestId('duplicate-button')).toBeEnabled();
}

export async function saveEvent(page: Page, scopeTestId?: string) {
  await page.getByTestId('save-button').click();
  if (scopeTestId) await page.getByTestId(scopeTestId).click();
  await expect(page.getByTestId('event-editor')).toBeHidden();
}

export async function setDate(page: Page, boundary: 'start' | 'end', date: string) {
  await page.getByTestId(`event-${boundary}-date-button`).click();
  await pickDate(page, date);
}

export async function setTime(page: Page, boundary: 'start' | 'end', time: string) {
  await page.getByTestId(`event-${boundary}-time-button`).click();
  await pickTime(page, time);
}

/** Presses the button whose name starts with `buttonName`, and selects from the list that opens. */
export async function selectOption(page: Page, buttonName: string, optionName: string) {
  await page.getByRole('button', { name: new RegExp(`^${buttonName}`) }).click();
  await page.getByRole('radio', { name: new RegExp(`^${optionName}`) }).click();
}

export async function quickDeleteEvent(
  page: Page,
  date: string,
  title: string,
  scopeTestId = 'confirm-button',
) {
  await pressAndHold(getEventRow(page, date, title));
  await page.getByTestId(scopeTestId).click();
}

export async function expireUndoOffer(page: Page) {
  await page.clock.fastForward(5_000);
  await expect(page.getByTestId('undo-button')).toBeHidden();
}

export function getDialogButtons(page: Page) {
  return page.getByTestId('dialog').getByRole('button');
}
