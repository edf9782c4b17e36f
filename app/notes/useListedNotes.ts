import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { sortNotes, type Note } from '@/domain/note';
import { useNotes } from '@/stores/notes';

import { useSearchPreparation } from './useSearchPreparation';

/**
 * The notes, last updated first. It follows the store only while the screen has the focus, so a
 * keystroke in the editor sorts and renders no list.
 */
export function useListedNotes(): Note[] {
  const [{ notesById }, setSnapshot] = useState(useNotes.getState);
  useFocusEffect(
    useCallback(() => {
      setSnapshot(useNotes.getState());
      return useNotes.subscribe((state) => setSnapshot(state));
    }, []),
  );
  const notes = useMemo(() => sortNotes(Object.values(notesById), 'updatedAt'), [notesById]);
  useSearchPreparation(notes);
  return notes;
}
