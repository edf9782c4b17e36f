import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCalendarOption } from '@/app/calendars/getCalendarOption';
import { SelectRow } from '@/components/common/SelectRow';
import { OptionList } from '@/components/ui/OptionList';
import type { DeviceCalendar } from '@/domain/calendarEvent';

import type { EventEditor } from './useEventEditor';

/** A move can re-create the event, which would lose its series or its attendees. */
function getLockReason({ isNew, storedEvent }: EventEditor): 'series' | 'attendees' | undefined {
  if (isNew || !storedEvent) return undefined;
  if (storedEvent.event.seriesRole !== 'none') return 'series';
  return storedEvent.details?.hasAttendees ? 'attendees' : undefined;
}

interface CalendarRowProps {
  editor: EventEditor;
  calendars: readonly DeviceCalendar[];
}

export function CalendarRow({ editor, calendars }: CalendarRowProps) {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const { draft, edits, changeDraft } = editor;
  const calendar = calendars.find(({ id }) => id === draft.calendarId);
  const lockReason = getLockReason(editor);
  const hiddenHint = calendar?.isHiddenBySystem ? t('events.calendar.hiddenBySystem') : undefined;

  return (
    <>
      <SelectRow
        label={t('events.fields.calendar')}
        value={calendar ? getCalendarOption(calendar).label : t('events.calendar.choose')}
        color={calendar?.color}
        // An edit that was made before the details arrived must stay revertible.
        isLocked={!!lockReason && !edits.calendarId}
        hint={lockReason ? t(`events.calendar.lockReasons.${lockReason}`) : hiddenHint}
        onPress={() => setIsListOpen(true)}
        testID="event-calendar-button"
      />
      {isListOpen && (
        <OptionList
          title={t('events.fields.calendar')}
          options={calendars
            .filter(({ allowsModifications }) => allowsModifications)
            .map(getCalendarOption)}
          selectedValue={draft.calendarId}
          onSelect={(calendarId) => {
            changeDraft({ calendarId });
            setIsListOpen(false);
          }}
          onDismiss={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
