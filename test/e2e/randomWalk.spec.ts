import { events as germanTexts } from '@/locales/de/events';
import { events as englishTexts } from '@/locales/en/events';
import { createSeededRandom } from '@/test/fakes/calendar/seededRandom';
import type { StorageFaults } from '@/test/fakes/fakeStorage';

import { expect, leaveAndReturn, openApp, PLATFORMS, relaunchApp, test } from './support/app';
import { changePermission } from './support/system';
import { runWalkBatch, type WalkLog } from './support/walkBatch';
import {
  assertDataIntact,
  CONTROLS_BY_GOAL,
  findMissingGoals,
  readRecords,
  WALK_SCENARIO,
} from './support/walkRecords';

/** The seed fixes the random numbers. The machine's speed still decides which controls are mounted. */
const SEED = Number(process.env.WALK_SEED ?? 1);
const ACTION_COUNT = 1_000;
/** A walk continues up to this count while one of its goals is missing. */
const MAX_ACTION_COUNT = 3_000;
const BATCH_SIZE = 15;
const PARTIAL_WRITE_MESSAGES = [englishTexts, germanTexts].flatMap(({ errorCauses }) => [
  errorCauses.copyRemains,
  errorCauses.unverifiedWrite,
]);

async function setFaults(page, faults = {}) {
  await page.evaluate(({ latencyMs = 0, failureRate = 0, seed, storage = {}, isOffline }) => {
    devControls.setCalendarLatency(latencyMs);
    devControls.setStorageLatency(latencyMs);
    devControls.setCalendarFailureRate(failureRate, seed);
    devControls.setContactsReadFailing(failureRate > 0);
    devControls.setStorageFaults(storage);
    devControls.setOffline(!!isOffline);
  }, faults);
}

function createRandomFaults(getRandom) {
  return {
    latencyMs: getRandom() < 0.3 ? 40 : 0,
    failureRate: getRandom() < 0.3 ? 0.25 : 0,
    seed: Math.floor(getRandom() * 1e6),
    storage: {
      readPrefix: getRandom() < 0.15 ? '' : undefined,
      writePrefix: getRandom() < 0.15 ? '' : undefined,
    } satisfies StorageFaults,
    isOffline: getRandom() < 0.4,
  };
}

/** A process that ends between the two steps of a move leaves a copy, which no app can prevent. */
async function waitForEventWrite(page) {
  // Save is also disabled while a dialog asks for a scope, and after a partial write.
  const busyButton = page
    .locator('body:not(:has([data-testid=dialog]))')
    .locator('[data-testid=event-editor]:not(:has([data-testid=write-error]))')
    .locator('[data-testid=save-button][aria-disabled=true]:visible');
  await expect(busyButton).toHaveCount(0);
}

for (const [platformIndex, platform] of PLATFORMS.entries()) {
  test(`a random walk with failing services loses no data on ${platform}`, async ({ page }) => {
    test.setTimeout(900_000);
    const getRandom = createSeededRandom(SEED * PLATFORMS.length + platformIndex);
    let missingGoals: string[] = [];
    let log: WalkLog = {
      actionCount: 0,
      useCountsByControl: {},
      visitedScreens: [],
      editedMarkers: [],
      deletedMarkers: [],
      createdSeriesMarkers: [],
      partialWriteMarkers: [],
    };

    async function runActions(actionCount) {
      log = await page.evaluate(runWalkBatch, {
        log,
        randomNumberLists: Array.from({ length: actionCount }, () =>
          Array.from({ length: 6 }, getRandom),
        ),
        screenTestIds: [...Object.keys(CONTROLS_BY_GOAL), 'screen-error'],
        partialWriteMessages: PARTIAL_WRITE_MESSAGES,
        preferredControls: missingGoals.slice(0, 1).flatMap((goal) => CONTROLS_BY_GOAL[goal]),
      });
      expect(log.visitedScreens).not.toContain('screen-error');
    }

    async function finishEventWrite() {
      await waitForEventWrite(page);
      await runActions(0);
    }

    async function runSystemAction() {
      const choice = getRandom();
      if (choice < 0.1) {
        await finishEventWrite();
        await relaunchApp(page);
      } else if (choice < 0.2) {
        await finishEventWrite();
        await changePermission(page, 'calendar', 'denied');
        await runActions(BATCH_SIZE / 3);
        await changePermission(page, 'calendar', 'granted');
        await changePermission(page, 'contacts', getRandom() < 0.5 ? 'denied' : 'granted');
      } else if (choice < 0.5) await leaveAndReturn(page);
      else await page.clock.fastForward(choice < 0.9 ? '00:06' : '15:00:00');
      log.actionCount += 1;
    }

    await page.exposeFunction('advanceClock', (durationMs) => page.clock.fastForward(durationMs));
    await page.addInitScript(() => {
      // Links open no other host, and the document picker is cancelled.
      window.open = () => null;
      HTMLInputElement.prototype.click = function () {
        this.dispatchEvent(new Event('cancel'));
      };
    });
    await openApp(page, { ...WALK_SCENARIO, platform });
    const initialRecords = await readRecords(page);

    while (log.actionCount < (missingGoals.length > 0 ? MAX_ACTION_COUNT : ACTION_COUNT)) {
      await runSystemAction();
      await setFaults(page, createRandomFaults(getRandom));
      await runActions(BATCH_SIZE);
      if (log.actionCount > ACTION_COUNT / 2) {
        missingGoals = findMissingGoals(log, initialRecords, await readRecords(page));
      }
    }
    expect(missingGoals).toEqual([]);

    await setFaults(page);
    await finishEventWrite();
    await leaveAndReturn(page);
    await relaunchApp(page);
    assertDataIntact(log, initialRecords, await readRecords(page));
  });
}
