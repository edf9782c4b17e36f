import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { rootNavigation } from '@/app/navigation/routes';
import { AppButton } from '@/components/common/AppButton';
import { SearchField } from '@/components/common/SearchField';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { StateView } from '@/components/ui/StateView';
import { filterNotes } from '@/domain/noteSearch';
import { useServices } from '@/services/Services';
import { countFailedReads, hydrateNotes, useNotesStatus } from '@/stores/notes';

import { NoteList } from './NoteList';
import { LoadFailureBanner, WriteFailureBanner } from './NoteStorageBanners';
import { useListedNotes } from './useListedNotes';

export function NotesScreen() {
  const { t } = useTranslation();
  const { storage } = useServices();
  const hydration = useNotesStatus((status) => status.hydration);
  const failedReadCount = useNotesStatus(countFailedReads);
  const [query, setQuery] = useState('');
  const notes = useListedNotes();
  const matches = useMemo(() => filterNotes(notes, query), [notes, query]);
  const hasNotes = notes.length > 0;
  const hasLoadFailed = hydration === 'failed' || (!hasNotes && failedReadCount > 0);

  // This tab can open before the first week is shown.
  useEffect(() => {
    if (hydration === 'pending') void hydrateNotes(storage);
  }, [hydration, storage]);

  function addNote() {
    setQuery('');
    rootNavigation.navigate('NoteEditor', {});
  }

  function getSubtitle() {
    if (!hasNotes) return undefined;
    return matches === notes
      ? t('notes.noteCount', { count: notes.length })
      : t('notes.matchCount', { matchCount: matches.length, totalCount: notes.length });
  }

  function renderContent() {
    if (hydration === 'pending') {
      return <StateView illustration="note" message={t('common.loading')} isLoading />;
    }
    if (hasLoadFailed) {
      return (
        <StateView
          illustration="warning"
          message={t('notes.storage.readFailed')}
          detail={t('notes.storage.readFailedDetail')}
          action={{ label: t('common.retry'), onPress: () => void hydrateNotes(storage) }}
        />
      );
    }
    if (!hasNotes) {
      return (
        <StateView illustration="note" message={t('notes.empty')} detail={t('notes.emptyDetail')} />
      );
    }
    if (matches.length === 0) {
      return <StateView illustration="search" message={t('common.noMatches')} />;
    }
    // A new or edited note moves to the top, and the key returns the list there.
    return <NoteList key={notes[0]?.id} notes={matches} query={query} />;
  }

  return (
    <Screen
      title={t('notes.title')}
      subtitle={getSubtitle()}
      testID="notes-screen"
      footer={
        <ActionBar>
          {hasNotes && (
            <SearchField
              query={query}
              onChangeQuery={setQuery}
              label={t('notes.search')}
              testID="note-search-input"
            />
          )}
          <AppButton
            variant="filled"
            icon="plus"
            label={t('notes.add')}
            isIconOnly={hasNotes}
            isFlexible={!hasNotes}
            isDisabled={hydration === 'failed'}
            onPress={addNote}
            testID="add-note-button"
            style={styles.addButton}
          />
        </ActionBar>
      }
    >
      <ScrollColumn style={styles.banners}>
        <WriteFailureBanner />
        {!hasLoadFailed && <LoadFailureBanner />}
      </ScrollColumn>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, maxHeight: '50%' },
  addButton: { minWidth: 64 },
});
