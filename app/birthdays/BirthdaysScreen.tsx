import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ActionBar } from '@/components/ui/ActionBar';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useScrollReset } from '@/components/useScrollReset';
import { SPACING } from '@/constants/layout';
import { FILTERED_LIST_PROPS } from '@/constants/lists';
import { listUpcomingBirthdays, type UpcomingBirthday } from '@/domain/birthdayOccurrences';
import { createSearchPredicate } from '@/domain/searchText';
import { useBirthdays } from '@/stores/birthdays';
import { useToday } from '@/stores/clock';

import { BirthdayRow } from './BirthdayRow';
import { ContactsNotices } from './ContactsNotices';
import { NoBirthdaysView } from './NoBirthdaysView';
import { NoteEntryHint } from './NoteEntryHint';
import { useContactsAccess } from './useContactsAccess';

const FILTERS = ['upcoming', 'all'] as const;
const UPCOMING_DAY_COUNT = 30;

const renderRow = ({ item }: { item: UpcomingBirthday }) => <BirthdayRow {...item} />;

export function BirthdaysScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const access = useContactsAccess();
  const index = useBirthdays((state) => state.index);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('upcoming');
  const [query, setQuery] = useState('');
  const listRef = useScrollReset<UpcomingBirthday>(`${filter}:${query}`);
  const showsAll = filter === 'all';
  const hasBirthdays = Object.keys(index).length > 0;

  const birthdays = useMemo(
    () => listUpcomingBirthdays(index, today, showsAll ? undefined : UPCOMING_DAY_COUNT),
    [index, today, showsAll],
  );
  const rows = useMemo(() => {
    if (!showsAll || query === '') return birthdays;
    const matchesQuery = createSearchPredicate(query);
    return birthdays.filter(({ birthday }) => matchesQuery(birthday.normalizedName));
  }, [birthdays, showsAll, query]);

  function getSubtitle() {
    if (!hasBirthdays) return t('birthdays.subtitle');
    if (rows === birthdays) return t(`birthdays.counts.${filter}`, { count: rows.length });
    return t('birthdays.counts.matches', { matchCount: rows.length, totalCount: birthdays.length });
  }

  function renderContent() {
    if (!hasBirthdays || (access.isLoading && rows.length === 0)) {
      return <NoBirthdaysView access={access} />;
    }
    const notices = <ContactsNotices access={access} />;
    const showsHint = showsAll ? query === '' : access.areNotesRestricted;
    const hint = showsHint ? <NoteEntryHint access={access} /> : null;
    if (rows.length === 0) {
      return (
        <StateView
          illustration={showsAll ? 'search' : 'cake'}
          message={t(showsAll ? 'common.noMatches' : 'birthdays.noneUpcoming')}
          action={
            showsAll
              ? undefined
              : { label: t('birthdays.showAll'), onPress: () => setFilter('all') }
          }
        >
          {notices}
          {hint}
        </StateView>
      );
    }
    return (
      <RowList
        {...FILTERED_LIST_PROPS}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={notices}
        ListFooterComponent={hint}
        ListFooterComponentStyle={styles.listFooter}
      />
    );
  }

  return (
    <Screen
      title={t('common.tabs.Birthdays')}
      subtitle={getSubtitle()}
      testID="birthdays-screen"
      footer={
        <>
          {showsAll && hasBirthdays && (
            <ActionBar>
              <SearchField
                label={t('birthdays.search')}
                query={query}
                onChangeQuery={setQuery}
                testID="birthday-search-input"
              />
            </ActionBar>
          )}
          <ActionBar>
            <SegmentedControl
              label={t('birthdays.filterLabel')}
              segments={FILTERS.map((value) => ({
                value,
                label: t(`birthdays.filters.${value}`),
                testID: `birthday-filter-${value}`,
              }))}
              selectedValue={filter}
              onSelect={setFilter}
            />
          </ActionBar>
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ listFooter: { padding: SPACING.huge } });
