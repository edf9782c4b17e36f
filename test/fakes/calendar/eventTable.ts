import { DAY_MS } from '@/domain/localDate';

import { toOccurrence, type EventRow, type Occurrence } from './eventRow';
import { listStartsMs } from './series';

const BUCKET_MS = 7 * DAY_MS;
/** The bucket that every query reads. */
const SERIES_BUCKET = 'series';

export type EventTable = ReturnType<typeof createEventTable>;

export interface EventTableOptions {
  rows?: Iterable<EventRow>;
  /** True for an id that an earlier table used. The platforms never reuse an id. */
  isIdReserved?: (rowId: string) => boolean;
  /** `row` is null after a delete. */
  onRowChange?: (rowId: string, row: EventRow | null) => void;
}

function listTimeBuckets(startMs: number, endMs: number): number[] {
  const firstBucket = Math.floor(startMs / BUCKET_MS);
  const length = Math.max(1, Math.floor(endMs / BUCKET_MS) - firstBucket + 1);
  return Array.from({ length }, (_, index) => firstBucket + index);
}

function listRowBuckets(row: EventRow): (number | string)[] {
  if (row.rrule || row.extraStartsMs) return [SERIES_BUCKET];
  const timeBuckets = listTimeBuckets(row.startMs, row.endMs);
  return row.exceptionOf ? [...timeBuckets, `exceptions:${row.exceptionOf.seriesId}`] : timeBuckets;
}

/** Event rows, indexed by week so that the cost of a query does not depend on the table's size. */
export function createEventTable({ rows = [], isIdReserved, onRowChange }: EventTableOptions) {
  const rowsById = new Map<string, EventRow>();
  const buckets = new Map<number | string, Set<EventRow>>();
  let lastIdNumber = 1_000_000;

  function unindexRow(rowId: string) {
    const row = rowsById.get(rowId);
    if (!row) return;
    rowsById.delete(rowId);
    for (const bucket of listRowBuckets(row)) buckets.get(bucket)?.delete(row);
  }

  function indexRow(row: EventRow) {
    unindexRow(row.id);
    rowsById.set(row.id, row);
    for (const bucket of listRowBuckets(row)) {
      buckets.set(bucket, (buckets.get(bucket) ?? new Set<EventRow>()).add(row));
    }
  }

  function readBucket(bucket: number | string): EventRow[] {
    return [...(buckets.get(bucket) ?? [])];
  }

  function listExceptions(seriesId: string): EventRow[] {
    return readBucket(`exceptions:${seriesId}`);
  }

  /** Also deletes the exceptions of a series. */
  function deleteRow(rowId: string) {
    for (const exception of listExceptions(rowId)) deleteRow(exception.id);
    unindexRow(rowId);
    onRowChange?.(rowId, null);
  }

  for (const row of rows) indexRow(row);

  return {
    listExceptions,
    deleteRow,
    getRow: (rowId: string) => rowsById.get(rowId),
    generateId(): string {
      let rowId: string;
      do rowId = String((lastIdNumber += 1));
      while (rowsById.has(rowId) || isIdReserved?.(rowId));
      return rowId;
    },
    putRow(row: EventRow): EventRow {
      indexRow(row);
      onRowChange?.(row.id, row);
      return row;
    },
    /** The occurrences that overlap or touch the bounds, ordered by start. */
    listOccurrences(fromMs: number, toMs: number): Occurrence[] {
      const candidateRows = [SERIES_BUCKET, ...listTimeBuckets(fromMs, toMs)].flatMap(readBucket);
      return [...new Set(candidateRows)]
        .flatMap((row) =>
          listStartsMs(row, toMs)
            .filter((startMs) => startMs <= toMs && startMs + row.endMs - row.startMs >= fromMs)
            .filter((startMs) => !row.excludedStartsMs?.includes(startMs))
            .map((startMs) => toOccurrence(row, startMs)),
        )
        .sort((first, second) => first.startMs - second.startMs);
    },
  };
}
