import { DAY_MS } from '@/domain/localDate';

import { toOccurrence, type EventRow, type Occurrence } from './eventRow';
import type { EventTable } from './eventTable';
import { excludeOccurrence, listStartsMs, splitRule } from './series';

/** EventKit's `EKSpan`. */
export type Span = 'thisEvent' | 'futureEvents';

function listExceptionsFrom(table: EventTable, { row, startMs }: Occurrence) {
  return table
    .listExceptions(row.id)
    .map((exception) => ({ exception, originalStartMs: exception.exceptionOf?.startMs ?? 0 }))
    .filter(({ originalStartMs }) => originalStartMs >= startMs);
}

export function removeOccurrence(table: EventTable, occurrence: Occurrence, span: Span): void {
  const { row, startMs } = occurrence;
  if (!row.rrule) return table.deleteRow(row.id);
  if (span === 'thisEvent') return void table.putRow(excludeOccurrence(row, startMs));
  for (const { exception } of listExceptionsFrom(table, occurrence)) table.deleteRow(exception.id);
  const { earlierRule } = splitRule(row, row.rrule, startMs);
  if (earlierRule) table.putRow({ ...row, rrule: earlierRule });
  else table.deleteRow(row.id);
}

/** Replaces `occurrence` and the later ones with a series that inherits their exceptions. */
function saveFutureEvents(
  table: EventTable,
  occurrence: Occurrence,
  rrule: string,
  editedRow: EventRow,
): EventRow {
  const { row, startMs } = occurrence;
  const { earlierRule, laterRule } = splitRule(row, rrule, startMs);
  const id = earlierRule ? table.generateId() : row.id;
  const series = {
    ...editedRow,
    id,
    rrule: editedRow.rrule === rrule ? laterRule : editedRow.rrule,
  };

  /** The start of the occurrence that has the same index in the new series. */
  function mapStartMs(oldStartMs: number): number {
    const oldStartsMs = listStartsMs(row, oldStartMs).filter((otherMs) => otherMs >= startMs);
    const limitMs = oldStartMs + series.startMs - startMs + 366 * DAY_MS;
    return listStartsMs(series, limitMs)[oldStartsMs.indexOf(oldStartMs)] ?? limitMs;
  }

  for (const { exception, originalStartMs } of listExceptionsFrom(table, occurrence)) {
    const exceptionOf = { seriesId: id, startMs: mapStartMs(originalStartMs) };
    table.putRow({ ...exception, exceptionOf });
  }
  if (earlierRule) table.putRow({ ...row, rrule: earlierRule });
  const laterExclusionsMs = row.excludedStartsMs?.filter((otherMs) => otherMs >= startMs);
  return table.putRow({ ...series, excludedStartsMs: laterExclusionsMs?.map(mapStartMs) });
}

/** Saves `editedRow`, which holds the new state of `occurrence`, and returns that occurrence. */
export function saveOccurrence(
  table: EventTable,
  occurrence: Occurrence,
  editedRow: EventRow,
  span: Span,
): Occurrence {
  const { row, startMs } = occurrence;
  if (!row.rrule) return toOccurrence(table.putRow(editedRow));
  if (span === 'futureEvents') {
    return toOccurrence(saveFutureEvents(table, occurrence, row.rrule, editedRow));
  }
  table.putRow(excludeOccurrence(row, startMs));
  const { rrule, excludedStartsMs, ...fields } = editedRow;
  const exceptionOf = { seriesId: row.id, startMs };
  return toOccurrence(table.putRow({ ...fields, id: table.generateId(), exceptionOf }));
}
