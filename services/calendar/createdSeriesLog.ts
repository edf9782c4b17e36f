import * as v from 'valibot';

import { DAY_MS } from '@/domain/localDate';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { backUpRecord, parseRecord, serializeRecord } from '@/services/versionedRecord';

const KEY_PREFIX = 'createdSeries:';
const recordFormat = { version: 1, schema: v.object({ createdAtMs: v.number() }) };

/** Android does not expose whether a series has synced, so its age stands in. Never rejects. */
export interface CreatedSeriesLog {
  recordCreation: (seriesId: string) => Promise<void>;
  /** Whether this app created the series within the last day. True if that cannot be read. */
  isRecent: (seriesId: string) => Promise<boolean>;
}

export function openCreatedSeriesLog(storage: KeyValueStorage): CreatedSeriesLog {
  /** Covers a failed storage write until the app restarts. */
  const creationTimesMs = new Map<string, number>();

  async function recordCreation(seriesId: string): Promise<void> {
    const createdAtMs = Date.now();
    creationTimesMs.set(seriesId, createdAtMs);
    // The series exists at this point, so a storage failure must not report its creation as failed.
    await storage
      .setItem(KEY_PREFIX + seriesId, serializeRecord({ createdAtMs }, recordFormat))
      .catch(() => undefined);
  }

  async function readCreationTimeMs(seriesId: string): Promise<number> {
    const key = KEY_PREFIX + seriesId;
    const text = await storage.getItem(key);
    if (text === null) return -Infinity;
    const record = parseRecord(text, recordFormat);
    if (record.status === 'valid') return record.state.createdAtMs;
    if (record.status === 'corrupt') {
      await backUpRecord(storage, key, text);
      await recordCreation(seriesId);
    }
    return Date.now();
  }

  async function isRecent(seriesId: string): Promise<boolean> {
    const createdAtMs =
      creationTimesMs.get(seriesId) ?? (await readCreationTimeMs(seriesId).catch(() => Date.now()));
    return Date.now() - createdAtMs < DAY_MS;
  }

  return { recordCreation, isRecent };
}
