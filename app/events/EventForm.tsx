import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppTextInput } from '@/components/common/AppTextInput';
import { Banner } from '@/components/common/Banner';
import { FormRow } from '@/components/common/FormRow';
import { useTheme } from '@/components/theme/theme';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { useFormScroll } from '@/components/useFormScroll';
import { SPACING } from '@/constants/layout';
import type { DeviceCalendar } from '@/domain/calendarEvent';
import { validateDraft, type DraftError } from '@/domain/eventDraft';
import { useServices } from '@/services/Services';

import { getCalendarAppAction } from './calendarApp';
import { CalendarRow } from './CalendarRow';
import { ExistingRuleRow } from './ExistingRuleRow';
import { ReminderRow } from './ReminderRow';
import { RepeatRows } from './RepeatRows';
import { TimingRows } from './TimingRows';
import type { EventEditor } from './useEventEditor';

const MIN_NOTES_HEIGHT = 96;

const ERROR_SECTIONS = {
  titleMissing: 'title',
  endBeforeStart: 'timing',
  seriesEndBeforeStart: 'repeat',
} as const;

interface EventFormProps {
  editor: EventEditor;
  calendars: readonly DeviceCalendar[];
  notices: ReactNode;
  /** Each increase scrolls to the first invalid row. */
  refusedSaveCount: number;
}

export function EventForm({ editor, calendars, notices, refusedSaveCount }: EventFormProps) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const { calendarStore } = useServices();
  const { draft, edits, changeDraft, isNew, storedEvent, failure } = editor;
  const { scrollProps, viewportHeight, getSectionProps, getInputProps, scrollToSection } =
    useFormScroll<'notices' | 'title' | 'timing' | 'repeat' | 'location' | 'notes'>();
  const titleInputRef = useRef<TextInput>(null);

  const existingEvent = isNew ? undefined : storedEvent;
  // An edit that was made before the details arrived must stay revertible.
  const isScheduleLocked = existingEvent?.details?.scheduleEditScopes.length === 0 && !edits.timing;
  const errors = validateDraft(draft);
  const getErrorMessage = (error: DraftError) =>
    errors.includes(error) ? t(`events.draftErrors.${error}`) : undefined;

  const revealFirstError = useEffectEvent(() => {
    if (errors[0]) scrollToSection(ERROR_SECTIONS[errors[0]]);
    if (errors[0] === 'titleMissing') titleInputRef.current?.focus();
  });
  useEffect(() => {
    if (refusedSaveCount > 0) revealFirstError();
  }, [refusedSaveCount]);

  const externalChange = storedEvent?.externalChange;
  useEffect(() => {
    if (failure || externalChange) scrollToSection('notices');
  }, [failure, externalChange, scrollToSection]);

  return (
    <ScrollColumn {...scrollProps}>
      {notices}
      <View {...getSectionProps('title')}>
        <FormRow
          label={t('events.fields.title')}
          error={refusedSaveCount > 0 ? getErrorMessage('titleMissing') : undefined}
        >
          <AppTextInput
            ref={titleInputRef}
            label={t('events.fields.title')}
            value={draft.title}
            onChangeText={(title) => changeDraft({ title })}
            autoFocus={isNew && draft.title === ''}
            returnKeyType="done"
            testID="event-title-input"
            {...getInputProps('title')}
          />
        </FormRow>
      </View>
      <CalendarRow editor={editor} calendars={calendars} />
      <View style={styles.section} {...getSectionProps('timing')}>
        <TimingRows
          editor={editor}
          isLocked={isScheduleLocked}
          error={getErrorMessage('endBeforeStart')}
        />
        {isScheduleLocked && (
          <Banner
            kind="info"
            message={t('events.notices.scheduleLocked')}
            action={getCalendarAppAction(calendarStore, existingEvent.event)}
            testID="schedule-locked-notice"
          />
        )}
      </View>
      <View style={styles.section} {...getSectionProps('repeat')}>
        {existingEvent ? (
          <ExistingRuleRow storedEvent={existingEvent} />
        ) : (
          <RepeatRows editor={editor} error={getErrorMessage('seriesEndBeforeStart')} />
        )}
      </View>
      <ReminderRow editor={editor} isScheduleLocked={isScheduleLocked} />
      <View {...getSectionProps('location')}>
        <FormRow label={t('events.fields.location')}>
          <AppTextInput
            label={t('events.fields.location')}
            value={draft.location}
            onChangeText={(location) => changeDraft({ location })}
            returnKeyType="done"
            testID="event-location-input"
            {...getInputProps('location')}
          />
        </FormRow>
      </View>
      {/* Longer notes scroll inside the input, which keeps the cursor above the keyboard. */}
      <View style={styles.notes} {...getSectionProps('notes')}>
        <FormRow label={t('events.fields.notes')} style={styles.notes}>
          <AppTextInput
            multiline
            label={t('events.fields.notes')}
            value={draft.notes}
            onChangeText={(notes) => changeDraft({ notes })}
            style={{ minHeight: MIN_NOTES_HEIGHT * fontScale, maxHeight: viewportHeight }}
            testID="event-notes-input"
            {...getInputProps('notes')}
          />
        </FormRow>
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.small }, notes: { flexGrow: 1 } });
