/**
 * The expected calendar as a flat list of occurrences. It shares no code with the adapter or the
 * fake, and has no ids, rules or platform date forms.
 */
export function createCalendarModel(platform) {
  let entries = [];

  function listAffectedEntries(entry, scope) {
    if (scope === 'single') return [entry];
    return entries.filter(
      ({ series, index }) =>
        series === entry.series && (scope === 'series' || index >= entry.index),
    );
  }

  /** Separates the entries in `scope` from their series, as an edit in that scope does. */
  function detachEntries(entry, scope) {
    if (scope === 'following') {
      const series = { ...entry.series };
      for (const other of listAffectedEntries(entry, scope)) other.series = series;
    } else if (scope === 'single' && entry.seriesRole === 'occurrence') {
      Object.assign(
        entry,
        platform === 'ios'
          ? { seriesRole: 'exception' }
          : { seriesRole: 'none', series: undefined },
      );
    }
  }

  return {
    detachEntries,
    getEntries: () => entries,
    addEvent: (fields) => void entries.push({ fields, seriesRole: 'none', index: 0 }),
    addSeries(fields, stepDayCount, occurrenceCount) {
      const series = { stepDayCount };
      for (let index = 0; index < occurrenceCount; index += 1) {
        const timing = shiftTiming(fields.timing, index * stepDayCount);
        entries.push({ fields: { ...fields, timing }, seriesRole: 'occurrence', series, index });
      }
    },
    updateEntries(entry, changes, scope) {
      for (const other of listAffectedEntries(entry, scope)) {
        if (other !== entry && other.seriesRole === 'exception') continue;
        const dayCount = (other.index - entry.index) * (entry.series?.stepDayCount ?? 0);
        const timing = changes.timing ? shiftTiming(changes.timing, dayCount) : other.fields.timing;
        other.fields = { ...other.fields, ...changes, timing };
      }
      detachEntries(entry, scope);
    },
    deleteEntries(entry, scope) {
      const deletedEntries = listAffectedEntries(entry, scope);
      entries = entries.filter((other) => !deletedEntries.includes(other));
    },
  };
}

export function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

export function getStartDate(timing) {
  return timing.startDate ?? new Date(timing.startMs).toLocaleDateString('sv');
}

function shiftTiming({ kind, startDate, endDate, startMs, endMs }, dayCount) {
  if (kind === 'allDay') {
    return {
      kind,
      startDate: shiftDate(startDate, dayCount),
      endDate: shiftDate(endDate, dayCount),
    };
  }
  const shiftedStartMs = new Date(startMs).setDate(new Date(startMs).getDate() + dayCount);
  return { kind, startMs: shiftedStartMs, endMs: shiftedStartMs + endMs - startMs };
}

/** A comparable text with every field that a write must keep or set. */
export function formatEntry({ fields, seriesRole }) {
  const { calendarId, title, location, notes, alarmOffsets, timing, attendeeCount = 0 } = fields;
  const bounds = [
    timing.kind,
    timing.startMs ?? Date.parse(timing.startDate),
    timing.endMs ?? Date.parse(shiftDate(timing.endDate, 1)),
  ];
  return [
    bounds,
    seriesRole,
    calendarId,
    title,
    location,
    notes,
    alarmOffsets,
    attendeeCount,
    fields.preservedValue ?? 'default',
  ].join('|');
}
