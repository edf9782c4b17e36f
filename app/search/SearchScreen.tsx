import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { useListedNotes } from '@/app/notes/useListedNotes';
import { usePermission } from '@/app/permissions/usePermission';
import { AppButton } from '@/components/common/AppButton';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useFormatters } from '@/components/useFormatters';
import { findEvents, getMonthRange } from '@/domain/eventSearch';
import { filterNotes } from '@/domain/noteSearch';
import { useToday } from '@/stores/clock';

import { QueryField } from './QueryField';
import { ResultList } from './ResultList';
import { ScanNotice } from './ScanNotice';
import { ScanProgress } from './ScanProgress';
import { useEventScan } from './useEventScan';

const MONTHS_PER_YEAR = 12;

export function SearchScreen({ navigation }: StackScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { getDateFields } = useFormatters();
  const sharedStyles = useSharedStyles();
  const today = useToday();
  const isGranted = usePermission('calendar').status === 'granted';
  const sortedNotes = useListedNotes();
  const [query, setQuery] = useState('');
  const [firstOffset, setFirstOffset] = useState(-MONTHS_PER_YEAR);
  const [lastOffset, setLastOffset] = useState(MONTHS_PER_YEAR);
  const scan = useEventScan({ firstOffset, lastOffset });

  const eventGroups = useMemo(
    () => (query ? findEvents(scan.entries, query, today) : []),
    [scan.entries, query, today],
  );
  const notes = useMemo(() => (query ? filterNotes(sortedNotes, query) : []), [sortedNotes, query]);

  const isScanning = scan.pendingMonthCount > 0;
  const onRetry = scan.hasFailed ? scan.retryFailedMonths : undefined;
  const resultCount = eventGroups.reduce((sum, { events }) => sum + events.length, notes.length);
  const countText = query && t('search.resultCount', { count: resultCount });
  const spanText = [firstOffset, lastOffset]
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
          {isGranted && !!query && (
            <ActionBar>
              <AppButton
                isFlexible
                label={t('search.earlier')}
                onPress={() => setFirstOffset(firstOffset - MONTHS_PER_YEAR)}
              />
              <AppButton
                isFlexible
                label={t('search.later')}
                onPress={() => setLastOffset(lastOffset + MONTHS_PER_YEAR)}
              />
            </ActionBar>
          )}
          <ActionBar onBack={() => navigation.goBack()}>
            <QueryField onChangeQuery={setQuery} />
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
