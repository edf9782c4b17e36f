import type { Page } from '@playwright/test';

import type { DevScenario } from '@/dev/DevScenario';

import { expect, getDayCell, leaveAndReturn, openApp, pickDate } from './app';
import { TOUR_SCENARIO } from './tourScenario';

/** Called once per state, after its entrance animation. */
type StateVisitor = (stateName: string) => Promise<void>;

/** Locates by test ID only, so that the tour runs in every language. */
function createDriver(page: Page, visitState: StateVisitor) {
  const find = (testId: string) =>
    page.locator(`[data-testid="${testId}"]:visible:not([aria-hidden="true"] *)`).first();
  const press = (testId: string) => find(testId).click();
  const goBack = () => page.keyboard.press('Escape');

  /** Waits for `testId`, then calls the visitor. */
  async function visit(testId: string, stateName = testId) {
    await find(testId).waitFor();
    await expect(
      page.locator('[style*="opacity: 0"]:is([role=dialog], [role=status])'),
    ).toHaveCount(0);
    await visitState(stateName);
  }

  async function open(buttonTestId: string, testId: string, stateName = testId) {
    await press(buttonTestId);
    await visit(testId, stateName);
  }

  async function openAndClose(...openArguments: Parameters<typeof open>) {
    await open(...openArguments);
    await goBack();
  }

  async function openFirstEvent(date: string) {
    await getDayCell(page, date).getByTestId('event-row').first().click();
    await expect(find('duplicate-button')).toBeEnabled();
  }

  return { page, find, press, goBack, visit, open, openAndClose, openFirstEvent };
}

type Driver = ReturnType<typeof createDriver>;

async function visitWeek({ page, press, goBack, visit, open, openAndClose }: Driver) {
  await visit('note-button', 'week');
  await getDayCell(page, '2027-04-01').getByTestId('day-label').click();
  await visit('day-sheet');
  await goBack();
  await openAndClose('calendars-button', 'calendars-screen');
  await press('next-week-button');
  await openAndClose('summary-overflow-button', 'birthday-sheet');
  await open('go-to-date-button', 'date-picker');
  await pickDate(page, '2027-12-31');
  await getDayCell(page, '2028-01-01').getByTestId('holiday-label').click({ trial: true });
  await visit('leap-year-mark', 'week-across-years');
  await page.evaluate(() => devControls.setCalendarFailureRate(1));
  await leaveAndReturn(page);
  await visit('week-read-error');
}

async function visitEventEditor(driver: Driver) {
  const { page, find, press, goBack, visit, open, openAndClose, openFirstEvent } = driver;
  await openFirstEvent('2027-04-03');
  await visit('read-only-event');
  await goBack();

  await openFirstEvent('2027-03-30');
  await visit('event-editor');
  await openAndClose('event-start-time-button', 'time-picker');
  await openAndClose('event-reminder-button', 'option-list', 'reminder-list');
  await openAndClose('event-repeat-button', 'dialog', 'calendar-app-dialog');
  await openAndClose('delete-button', 'dialog', 'scope-dialog');
  await goBack();

  await press('add-event-button');
  await openAndClose('event-calendar-button', 'option-list', 'calendar-list');
  await open('event-repeat-button', 'option-list', 'repeat-list');
  await page.getByRole('radio').nth(1).click();
  await open('save-button', 'event-editor', 'invalid-event');
  await find('event-title-input').fill('Lunch');
  await page.evaluate(() => devControls.failNextWrite());
  await open('save-button', 'write-error');
  await open('back-button', 'dialog', 'discard-dialog');
}

async function visitListTabs({ find, goBack, visit, open, openAndClose }: Driver) {
  await open('search-button', 'search-screen');
  await find('search-input').fill('e');
  await visit('search-result');
  await goBack();
  await open('tab-birthdays', 'birthday-row', 'birthdays');
  await open('birthday-filter-all', 'birthday-search-input', 'all-birthdays');
  await open('tab-holidays', 'dated-entry-row', 'holidays');
  await openAndClose('region-button', 'option-list', 'holiday-region-list');
  await open('add-to-calendar-button', 'add-to-calendar-sheet');
  await openAndClose('confirm-button', 'addition-report');
  await open('tab-school-holidays', 'dated-entry-row', 'school-holidays');
  await openAndClose('region-button', 'option-list', 'school-region-list');
  await open('tab-moon', 'dated-entry-row', 'moon');
  await open('tab-notes', 'note-row', 'notes');
  await open('note-row', 'note-editor');
  await open('delete-note-button', 'snackbar');
}

async function visitSettings({ page, visit, open, openAndClose }: Driver) {
  await open('settings-button', 'settings-screen');
  await openAndClose('holiday-country-button', 'option-list', 'country-list');
  await openAndClose('holiday-subdivision-button', 'option-list', 'subdivision-list');
  await open('about-button', 'about-screen');
  await open('licenses-button', 'license-list');
  await page.getByTestId('license-list').getByRole('button').first().click();
  await visit('license-sheet');
}

async function visitEmptyStates({ page, goBack, visit, open, openAndClose }: Driver) {
  await visit('day-label', 'empty-week');
  await getDayCell(page, '2027-04-01').getByTestId('day-label').click();
  await visit('day-sheet', 'empty-day-sheet');
  await goBack();
  await openAndClose('calendars-button', 'calendars-screen', 'no-calendars');
  await openAndClose('add-event-button', 'create-calendar-button', 'no-writable-calendar');
  await open('tab-birthdays', 'birthday-note-hint', 'no-birthdays');
  await open('tab-holidays', 'retry-button', 'offline-holidays');
  await open('tab-school-holidays', 'choose-region-button', 'no-school-region');
  await open('tab-notes', 'notes-screen', 'no-notes');
}

async function visitPermissionStates({ page, visit, open }: Driver) {
  await visit('permission-gate', 'welcome');
  await page.getByRole('button').last().click();
  await visit('calendar-access-placeholder', 'calendar-access-needed');
  await open('tab-birthdays', 'birthdays-screen', 'contacts-access-denied');
}

const SECTIONS = {
  week: { scenario: TOUR_SCENARIO, run: visitWeek },
  editor: { scenario: TOUR_SCENARIO, run: visitEventEditor },
  lists: { scenario: TOUR_SCENARIO, run: visitListTabs },
  settings: { scenario: TOUR_SCENARIO, run: visitSettings },
  empty: { scenario: { calendars: [], isOffline: true }, run: visitEmptyStates },
  permissions: {
    scenario: { permissions: { calendar: 'undetermined', contacts: 'denied' } },
    run: visitPermissionStates,
  },
} satisfies Record<string, { scenario: Partial<DevScenario>; run: unknown }>;

export const TOUR_SECTION_NAMES = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[];

/** Starts the app with `overrides` and calls `visitState` in each state of one section. */
export async function runTourSection(
  page: Page,
  sectionName: keyof typeof SECTIONS,
  overrides: Partial<DevScenario>,
  visitState: StateVisitor,
) {
  const scenario: Partial<DevScenario> = SECTIONS[sectionName].scenario;
  const settings = { ...scenario.settings, ...overrides.settings };
  await openApp(page, { ...scenario, ...overrides, settings });
  await SECTIONS[sectionName].run(createDriver(page, visitState));
}
