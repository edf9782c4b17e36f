import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCalendars } from '@/app/calendars/calendarQueries';
import { useGuardedCellRenderer } from '@/app/shell/useGuardedCellRenderer';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { createStylesHook } from '@/components/theme/theme';
import { RowList } from '@/components/ui/RowList';
import { useFormatters } from '@/components/useFormatters';
import { useScrollReset } from '@/components/useScrollReset';
import { SPACING } from '@/constants/layout';
import { FILTERED_LIST_PROPS } from '@/constants/lists';
import type { DateGroup } from '@/domain/eventSearch';
import type { Note } from '@/domain/note';
import { getSearchExcerpt } from '@/domain/searchExcerpt';
import { useToday } from '@/stores/clock';

import { EventResult } from './EventResult';
import { NoteResult } from './NoteResult';
import { ScanNotice, type ScanNoticeProps } from './ScanNotice';
import { createEventRows, createNoteRows, type SearchRow } from './searchRows';

interface ResultListProps extends ScanNoticeProps {
  query: string;
  notes: readonly Note[];
  eventGroups: readonly DateGroup[];
}

/** FlashList computes a layout for every row of its data, so rows are added as the user scrolls. */
const PAGE_ROW_COUNT = 200;

const getRowKey = (row: SearchRow) => row.key;
const getRowKind = (row: SearchRow) => row.kind;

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
  const listRef = useScrollReset<SearchRow>(query);
  // Both values apply only to the query for which they were set.
  const [paging, setPaging] = useState({ query, rowLimit: PAGE_ROW_COUNT });
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const rowLimit = paging.query === query ? paging.rowLimit : PAGE_ROW_COUNT;
  const showsAllNotes = expandedQuery === query || eventGroups.length === 0;
  const eventRows = useMemo(
    () => createEventRows(eventGroups, today, rowLimit),
    [eventGroups, today, rowLimit],
  );
  const rows = useMemo(
    () => [...createNoteRows(notes, showsAllNotes), ...eventRows],
    [notes, showsAllNotes, eventRows],
  );

  const cellRenderer = useGuardedCellRenderer(rows.length);

  function appendPage() {
    if (eventRows.length === rowLimit) setPaging({ query, rowLimit: rowLimit + PAGE_ROW_COUNT });
  }

  function renderRow({ item: row }: { item: SearchRow }) {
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
      case 'dateHeading': {
        const dateText = formatDate(row.date, 'long');
        return (
          <Section title={row.date === today ? `${dateText} · ${t('common.today')}` : dateText} />
        );
      }
      case 'event': {
        const { event, date } = row;
        const calendar = calendars?.find(({ id }) => id === event.calendarId);
        const excerpt = getSearchExcerpt(event.notes, query, `${event.title} ${event.location}`);
        return <EventResult event={event} date={date} calendar={calendar} excerpt={excerpt} />;
      }
    }
  }

  return (
    <RowList
      {...FILTERED_LIST_PROPS}
      ref={listRef}
      CellRendererComponent={cellRenderer}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowKind}
      onEndReached={appendPage}
      onEndReachedThreshold={3}
      ListHeaderComponent={<ScanNotice onRetry={onRetry} />}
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
