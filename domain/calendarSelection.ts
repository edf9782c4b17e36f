interface CalendarSelection {
  selectedCalendarIds: string[];
  /** The calendars that existed at the last read. If absent, no calendar counts as new. */
  knownCalendarIds?: string[];
}

/**
 * Drops deleted calendars from the selection and adds new ones; selects all if none remain.
 * An empty `deviceCalendarIds` may be a transient read and leaves `saved` unchanged.
 */
export function reconcileSelection(
  saved: CalendarSelection,
  deviceCalendarIds: string[],
): CalendarSelection {
  if (deviceCalendarIds.length === 0) return saved;
  const { selectedCalendarIds, knownCalendarIds = deviceCalendarIds } = saved;
  const hasRemainingSelection = deviceCalendarIds.some((id) => selectedCalendarIds.includes(id));
  return {
    selectedCalendarIds: hasRemainingSelection
      ? deviceCalendarIds.filter(
          (id) => selectedCalendarIds.includes(id) || !knownCalendarIds.includes(id),
        )
      : deviceCalendarIds,
    knownCalendarIds: deviceCalendarIds,
  };
}
