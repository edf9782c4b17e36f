import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCalendars } from '@/app/calendars/calendarQueries';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { createStylesHook } from '@/components/theme/theme';
import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/layout';
import type { DateGroup } from '@/domain/eventSearch';
import type { Note } from '@/domain/note';
import { getSearchExcerpt } from '@/domain/searchExcerpt';
import { useToday } from '@/stores/clock';

import { EventResult } from './EventResult';
import { NoteResult } from './NoteResult';
import { PagedRows } from './PagedRows';
import { ScanNotice, type ScanNoticeProps } from './ScanNotice';
import { createEventRows, createNoteRows, type SearchRow } from './searchRows';

interface ResultListProps extends ScanNoticeProps {
  query: string;
  notes: readonly Note[];
  eventGroups: readonly DateGroup[];
}

function PastDivider() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <AppText role="heading" variant="label" weight="semibold" style={styles.dividerLabel}>
        {t('search.pastEvents')}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

export const ResultList = memo(function ResultList({
  query,
  notes,
  eventGroups,
  onRetry,
}: ResultListProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { data: calendars } = useCalendars();
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const showsAllNotes = expandedQuery === query || eventGroups.length === 0;
  const noteRows = useMemo(() => createNoteRows(notes, showsAllNotes), [notes, showsAllNotes]);

  function renderRow(row: SearchRow) {
    switch (row.kind) {
      case 'notesHeading':
        return <Section title={t('common.tabs.Notes')} />;
      case 'note':
        return <NoteResult note={row.note} query={query} />;
      case 'allNotesButton':
        return (
          <AppButton
            label={t('search.showAllNotes', { noteCount: row.noteCount })}
            onPress={() => setExpandedQuery(query)}
          />
        );
      case 'pastDivider':
        return <PastDivider />;
      case 'event': {
        const { event, date } = row;
        const calendar = calendars?.find(({ id }) => id === event.calendarId);
        const excerpt = getSearchExcerpt(event.notes, query, `${event.title} ${event.location}`);
        const heading =
          formatDate(date, 'long') + (date === today ? ` · ${t('common.today')}` : '');
        return (
          <>
            {row.isFirstOfDate && <Section title={heading} />}
            <EventResult event={event} date={date} calendar={calendar} excerpt={excerpt} />
          </>
        );
      }
    }
  }

  return (
    <PagedRows
      resetKey={query}
      header={<ScanNotice onRetry={onRetry} />}
      renderRows={(rowLimit) =>
        [...noteRows, ...createEventRows(eventGroups, today, rowLimit)]
          .slice(0, rowLimit)
          .map(renderRow)
      }
    />
  );
});

const useStyles = createStylesHook((theme) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.large,
    paddingHorizontal: SPACING.tiny,
    paddingTop: SPACING.huge,
  },
  dividerLabel: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: theme.border },
}));
