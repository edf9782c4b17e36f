import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/common/SwitchRow';
import type { EventTiming } from '@/domain/calendarEvent';
import { changeEnd, changeStart, toggleAllDay } from '@/domain/draftTiming';
import { convertOffsets } from '@/domain/reminders';

import { BoundaryRow } from './BoundaryRow';
import { TimingTextRows } from './TextRows';
import type { EventEditor } from './useEventEditor';

interface TimingRowsProps {
  editor: EventEditor;
  isLocked: boolean;
  error?: string;
}

/** The values before the last change of the all-day switch, which the next change restores. */
interface ToggleHistory {
  timing: EventTiming;
  alarmOffsets: number[];
  convertedOffsets: number[];
}

/** The all-day switch, the start and the end. */
export function TimingRows({ editor, isLocked, error }: TimingRowsProps) {
  const { t } = useTranslation();
  const [history, setHistory] = useState<ToggleHistory>();
  const { draft, changeDraft, isNew } = editor;
  const { timing, alarmOffsets } = draft;
  if (isLocked) return <TimingTextRows timing={timing} />;

  function handleAllDayChange() {
    const newTiming = toggleAllDay(timing, history?.timing);
    const convertedOffsets =
      history?.convertedOffsets.join() === alarmOffsets.join()
        ? history.alarmOffsets
        : convertOffsets(alarmOffsets, newTiming.kind);
    setHistory({ timing, alarmOffsets, convertedOffsets });
    // The reminders of a stored event change only through their own row.
    changeDraft({ timing: newTiming, ...(isNew && { alarmOffsets: convertedOffsets }) });
  }

  return (
    <>
      <SwitchRow
        label={t('common.allDay')}
        isOn={timing.kind === 'allDay'}
        onChange={handleAllDayChange}
        testID="event-all-day-switch"
      />
      <BoundaryRow
        boundary="start"
        timing={timing}
        onChange={(change) => changeDraft({ timing: changeStart(timing, change) })}
      />
      <BoundaryRow
        boundary="end"
        timing={timing}
        error={error}
        onChange={(change) => changeDraft({ timing: changeEnd(timing, change) })}
      />
    </>
  );
}
