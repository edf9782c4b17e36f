import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListedNotes } from '@/app/notes/useListedNotes';
import { usePermission } from '@/app/permissions/usePermission';
import { SearchField } from '@/components/common/SearchField';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useFormatters } from '@/components/useFormatters';
import { findEvents, getMonthRange } from '@/domain/eventSearch';
import { filterNotes } from '@/domain/noteSearch';
import { useToday } from '@/stores/clock';

import { ResultList } from './ResultList';
import { ScanNotice } from './ScanNotice';
import { ScanProgress } from './ScanProgress';
import type { MonthSpan, useEventScan } from './useEventScan';

interface SearchContentProps {
  span: MonthSpan;
  scan: ReturnType<typeof useEventScan>;
  spanButtons: ReactNode;
  onBack: () => void;
}

export function SearchContent({ span, scan, spanButtons, onBack }: SearchContentProps) {
  const { t } = useTranslation();
  const { getDateFields } = useFormatters();
  const sharedStyles = useSharedStyles();
  const today = useToday();
  const isGranted = usePermission('calendar').status === 'granted';
  const sortedNotes = useListedNotes();
  const [inputText, setInputText] = useState('');
  const query = inputText.trim();

  const eventGroups = useMemo(
    () => (query ? findEvents(scan.entries, query, today) : []),
    [scan.entries, query, today],
  );
  const notes = useMemo(() => (query ? filterNotes(sortedNotes, query) : []), [sortedNotes, query]);

  const isScanning = scan.pendingMonthCount > 0;
  const onRetry = scan.hasFailed ? scan.retryFailedMonths : undefined;
  const resultCount = eventGroups.reduce((sum, { events }) => sum + events.length, notes.length);
  const countText = query && t('search.resultCount', { count: resultCount });
  const spanText = [span.firstOffset, span.lastOffset]
    .map((monthOffset) => getDateFields(getMonthRange(today, monthOffset).startDate))
    .map(({ shortMonth, year }) => `${shortMonth} ${year}`)
    .join(' – ');
  useAnnouncement(isScanning ? undefined : countText);

  function getEmptyMessage() {
    if (!query) return t('search.prompt');
    return t(isScanning ? 'search.scanning' : 'common.noMatches');
  }

  return (
    <Screen
      title={t('search.title')}
      subtitle={[countText, isGranted ? spanText : t('common.tabs.Notes')]
        .filter(Boolean)
        .join(' · ')}
      testID="search-screen"
      footer={
        <>
          {isGranted && !!query && spanButtons}
          <ActionBar onBack={onBack}>
            <SearchField
              autoFocus
              query={inputText}
              onChangeQuery={setInputText}
              testID="search-input"
            />
          </ActionBar>
        </>
      }
    >
      {isScanning && (
        <ScanProgress monthCount={scan.monthCount} pendingMonthCount={scan.pendingMonthCount} />
      )}
      {resultCount > 0 ? (
        <ResultList query={query} notes={notes} eventGroups={eventGroups} onRetry={onRetry} />
      ) : (
        <StateView
          illustration="search"
          message={getEmptyMessage()}
          detail={query ? undefined : t('search.promptDetail')}
        >
          <View style={sharedStyles.column}>
            <ScanNotice onRetry={onRetry} />
          </View>
        </StateView>
      )}
    </Screen>
  );
}
