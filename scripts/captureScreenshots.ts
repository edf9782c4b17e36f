import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';
import { serveDirectory } from './serveDirectory';

const OUTPUT_DIRECTORY = 'docs/images';
const NOW = new Date('2027-03-31T09:41:00+02:00');
const PHONE_VIEWPORT = { width: 390, height: 844 };
/** Long enough for holidays, contacts and notes to load and for entrances to end. */
const SETTLE_DELAY_MS = 1500;

interface Scene extends BrowserContextOptions {
  prepareScreen?: (page: Page) => Promise<void>;
}

async function liftPage(page: Page): Promise<void> {
  await page.mouse.move(200, 680);
  await page.mouse.down();
  await page.mouse.move(200, 460, { steps: 20 });
}

function createTabScene(testId: string, options?: BrowserContextOptions): Scene {
  return { ...options, prepareScreen: (page) => page.getByTestId(testId).click() };
}

const SCENES_BY_IMAGE: Record<string, Scene[]> = {
  phone: [
    {},
    { colorScheme: 'dark', prepareScreen: liftPage },
    { prepareScreen: (page) => page.getByRole('button', { name: /^Dentist/ }).click() },
    createTabScene('tab-birthdays'),
  ],
  lists: [
    createTabScene('tab-holidays'),
    createTabScene('tab-school-holidays'),
    createTabScene('tab-moon', { colorScheme: 'dark' }),
    createTabScene('tab-notes'),
  ],
  tablet: [{ viewport: { width: 1180, height: 820 } }],
};

async function captureScene(
  browser: Browser,
  url: string,
  { prepareScreen, ...options }: Scene,
): Promise<string> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    timezoneId: 'Europe/Berlin',
    ...options,
  });
  await page.clock.install({ time: NOW });
  await page.goto(url);
  await page.getByTestId('week-number').waitFor();
  await prepareScreen?.(page);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const image = await page.screenshot();
  await page.close();
  return `<img style="border-radius: 16px" src="data:image/png;base64,${image.toString('base64')}">`;
}

/** Captures the sample scenario of the build in dist/web. */
async function captureScreenshots(): Promise<void> {
  const url = await serveDirectory('dist/web');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const [imageName, scenes] of Object.entries(SCENES_BY_IMAGE)) {
    const imageTags = await Promise.all(scenes.map((scene) => captureScene(browser, url, scene)));
    const page = await browser.newPage();
    await page.setContent(
      `<main style="display: inline-flex; gap: 16px">${imageTags.join('')}</main>`,
    );
    await page
      .locator('main')
      .screenshot({ path: `${OUTPUT_DIRECTORY}/${imageName}.png`, omitBackground: true });
  }
  await browser.close();
}

void captureScreenshots();
