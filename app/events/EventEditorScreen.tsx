import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalendars } from '@/app/calendars/calendarQueries';
import type { StackScreenProps } from '@/app/navigation/routes';
import { usePermission } from '@/app/permissions/usePermission';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/components/useFormatters';
import { getTimingDates } from '@/domain/calendarEvent';
import { hasEdits, validateDraft } from '@/domain/eventDraft';

import { EditorButtons } from './EditorButtons';
import { EditorNotices } from './EditorNotices';
import { EventForm } from './EventForm';
import { ReadOnlyEvent } from './ReadOnlyEvent';
import { useEventEditor } from './useEventEditor';
import { WritableCalendarPlaceholder } from './WritableCalendarPlaceholder';

export function EventEditorScreen(props: StackScreenProps<'EventEditor'>) {
  const { navigation, route } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isGranted = usePermission('calendar').status === 'granted';
  const { data: loadedCalendars } = useCalendars();
  const calendars = loadedCalendars ?? [];
  const editor = useEventEditor(props, calendars);
  const { draft, edits, isNew } = editor;
  const [refusedSaveCount, setRefusedSaveCount] = useState(0);

  const calendar = calendars.find(({ id }) => id === draft.calendarId);
  // Edits stay on screen if the calendar becomes read-only while the editor is open.
  const isReadOnly = !isNew && calendar?.allowsModifications === false && !hasEdits(edits);
  const needsCalendar = isNew && !calendars.some(({ allowsModifications }) => allowsModifications);
  const showsEvent = isGranted && !!loadedCalendars && !needsCalendar;

  function saveValidDraft() {
    const needsWrite = isNew || hasEdits(edits);
    if (needsWrite && validateDraft(draft).length > 0) setRefusedSaveCount(refusedSaveCount + 1);
    else editor.saveDraft();
  }

  function renderEvent() {
    const notices = <EditorNotices editor={editor} isRecovered={route.params.isRecovered} />;
    if (isReadOnly) return <ReadOnlyEvent editor={editor} calendar={calendar} notices={notices} />;
    return (
      <EventForm
        editor={editor}
        calendars={calendars}
        notices={notices}
        refusedSaveCount={refusedSaveCount}
      />
    );
  }

  return (
    <Screen
      title={t(`events.headings.${isReadOnly ? 'readOnly' : route.params.mode}`)}
      subtitle={formatDate(getTimingDates(draft.timing).startDate, 'long')}
      testID="event-editor"
      footer={
        <ActionBar onBack={() => navigation.goBack()}>
          {showsEvent && (
            <EditorButtons editor={editor} isReadOnly={isReadOnly} onSave={saveValidDraft} />
          )}
        </ActionBar>
      }
    >
      {showsEvent ? renderEvent() : <WritableCalendarPlaceholder />}
    </Screen>
  );
}
