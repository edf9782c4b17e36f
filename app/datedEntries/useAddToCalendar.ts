import { useRef, useState } from 'react';

import { selectCalendar, useReloadCalendarData } from '@/app/calendars/calendarQueries';
import type { CalendarEvent, DeviceCalendar } from '@/domain/calendarEvent';
import type { EntryExport } from '@/domain/datedEntry';
import { useServices } from '@/services/Services';
import { trackWrite } from '@/stores/pendingWrites';

import { addEntryEvents, deleteEntryEvents, type WriteProgress } from './entryEventWrites';

export interface AdditionReport {
  outcome: 'added' | 'addFailed' | 'undoFailed';
  calendar: DeviceCalendar;
  /** The events of all attempts that are still in `calendar`. */
  createdEvents: CalendarEvent[];
}

export interface AdditionProgress extends WriteProgress {
  operation: 'checking' | 'adding' | 'removing';
}

/** The state of one "Add to calendar" run, including its retries and its undo. */
export function useAddToCalendar(entryExport: EntryExport, onUndone: () => void) {
  const { calendarStore } = useServices();
  const reloadCalendarData = useReloadCalendarData();
  const [progress, setProgress] = useState<AdditionProgress>();
  const [report, setReport] = useState<AdditionReport>();
  // A second tap can arrive before the render that removes the button.
  const isWritingRef = useRef(false);

  async function runExclusively(write: () => Promise<void>) {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    await trackWrite(write());
    isWritingRef.current = false;
    setProgress(undefined);
    void reloadCalendarData();
  }

  async function addEntries(calendar: DeviceCalendar) {
    setProgress({
      operation: 'checking',
      completedCount: 0,
      totalCount: entryExport.entries.length,
    });
    const result = await addEntryEvents(calendarStore, calendar.id, entryExport, (counts) =>
      setProgress({ operation: 'adding', ...counts }),
    );
    if (result.createdEvents.length > 0) selectCalendar(calendar.id);
    setReport({
      outcome: result.isComplete ? 'added' : 'addFailed',
      calendar,
      createdEvents: [...(report?.createdEvents ?? []), ...result.createdEvents],
    });
  }

  async function undoAddition({ calendar, createdEvents }: AdditionReport) {
    const remainingEvents = await deleteEntryEvents(calendarStore, createdEvents, (counts) =>
      setProgress({ operation: 'removing', ...counts }),
    );
    if (remainingEvents.length === 0) onUndone();
    else setReport({ outcome: 'undoFailed', calendar, createdEvents: remainingEvents });
  }

  return {
    progress,
    report,
    startAddition: (calendar: DeviceCalendar) => void runExclusively(() => addEntries(calendar)),
    startUndo: (addition: AdditionReport) => void runExclusively(() => undoAddition(addition)),
  };
}
