import * as v from 'valibot';

import { localDateSchema } from '@/domain/localDateSchema';
import type { RecordFormat } from '@/services/versionedRecord';

import type { EventEditorParams } from './EventEditorParams';

export const DRAFT_KEY = 'eventDraft';

const fieldEntries = {
  calendarId: v.string(),
  title: v.string(),
  timing: v.variant('kind', [
    v.object({ kind: v.literal('timed'), startMs: v.number(), endMs: v.number() }),
    v.object({ kind: v.literal('allDay'), startDate: localDateSchema, endDate: localDateSchema }),
  ]),
  location: v.string(),
  notes: v.string(),
};

const eventSchema = v.object({
  ...fieldEntries,
  key: v.string(),
  id: v.string(),
  seriesRole: v.picklist(['none', 'occurrence', 'exception']),
  occurrenceToken: v.string(),
});

const draftSchema = v.object({
  ...fieldEntries,
  alarmOffsets: v.array(v.number()),
  recurrence: v.optional(
    v.object({
      frequency: v.picklist(['daily', 'weekly', 'monthly', 'yearly']),
      interval: v.number(),
      endDate: v.optional(localDateSchema),
    }),
  ),
});

const templateSchema = v.object({
  draft: draftSchema,
  otherAlarmCount: v.number(),
  preservedFields: v.optional(v.record(v.string(), v.unknown())),
});

const edits = v.partial(draftSchema);

/** The open editor, stored for the duration of a reload of the app. */
export const draftFormat: RecordFormat<EventEditorParams> = {
  version: 1,
  schema: v.variant('mode', [
    v.object({ mode: v.literal('create'), date: localDateSchema, edits }),
    v.object({ mode: v.literal('edit'), event: eventSchema, edits }),
    v.object({ mode: v.picklist(['duplicate', 'restore']), template: templateSchema, edits }),
  ]),
};
