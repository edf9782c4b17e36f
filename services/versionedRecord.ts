import * as v from 'valibot';

import type { KeyValueStorage } from './KeyValueStorage';

export interface RecordFormat<State> {
  version: number;
  schema: v.GenericSchema<unknown, State>;
}

type ParsedRecord<State> =
  { status: 'valid'; state: State } | { status: 'corrupt' } | { status: 'newerVersion' };

/** The envelope of zustand's `persist`, which every stored record uses. */
const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), state: v.unknown() }),
);

export function serializeRecord<State>(state: State, { version }: RecordFormat<State>): string {
  return JSON.stringify({ version, state });
}

export function parseRecord<State>(text: string, format: RecordFormat<State>): ParsedRecord<State> {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { status: 'corrupt' };
  if (envelope.output.version > format.version) return { status: 'newerVersion' };
  const state = v.safeParse(format.schema, envelope.output.state);
  return state.success ? { status: 'valid', state: state.output } : { status: 'corrupt' };
}

/** Copies `text` to the first free `backup:<key>:<n>`, unless a backup of `key` already holds it. */
export async function backUpRecord(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  for (let backupNumber = 1; ; backupNumber += 1) {
    const backupKey = `backup:${key}:${backupNumber}`;
    const existingText = await storage.getItem(backupKey);
    if (existingText === text) return;
    if (existingText === null) return storage.setItem(backupKey, text);
  }
}
