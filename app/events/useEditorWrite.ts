import { useRef, useState } from 'react';

import { useReloadCalendarData } from '@/app/calendars/calendarQueries';

import type { CalendarFailure } from './calendarFailures';

/** Runs one save or deletion at a time, and holds the failure of the last one. */
export function useEditorWrite() {
  const reloadCalendarData = useReloadCalendarData();
  // Two presses can arrive before the render that disables the buttons.
  const isWritingRef = useRef(false);
  const [isWriting, setIsWriting] = useState(false);
  const [failure, setFailure] = useState<CalendarFailure>();

  /** `write` resolves to true if it closed the editor, which then accepts no further write. */
  async function runWrite(
    write: () => Promise<boolean>,
    describeError: (error: unknown) => CalendarFailure,
  ): Promise<void> {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    setIsWriting(true);
    setFailure(undefined);
    try {
      if (await write()) return;
    } catch (error) {
      setFailure(describeError(error));
      void reloadCalendarData();
    }
    isWritingRef.current = false;
    setIsWriting(false);
  }

  return { isWriting, failure, runWrite };
}
