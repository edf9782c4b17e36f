import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { Note } from '@/domain/note';
import { applyNoteDraft, toNoteDraft, type NoteDraft } from '@/domain/noteDraft';
import { isBlankText, isStorableText } from '@/domain/noteText';
import { i18n } from '@/locales/i18n';
import { useServices } from '@/services/Services';
import { showDialog } from '@/stores/dialog';
import { deleteNote, saveNotes, useNotes } from '@/stores/notes';

import { deleteNoteWithUndo } from './deleteNoteWithUndo';

/** The editor's input. Every change is saved at once. Without `initialNote` it is a new note. */
export function useNoteDraft(initialNote: Note | undefined) {
  const navigation = useNavigation();
  const { device } = useServices();
  const [draft, setDraft] = useState<NoteDraft>(() =>
    initialNote ? toNoteDraft(initialNote) : { id: device.createUuid(), title: '', body: '' },
  );
  // A keyboard may commit an autocorrection while the screen closes.
  const isDeletedRef = useRef(false);
  const isBlank = isBlankText(draft);

  useEffect(() => {
    if (!isBlank) return undefined;
    return navigation.addListener('beforeRemove', () => deleteNoteWithUndo(draft.id));
  }, [navigation, isBlank, draft.id]);

  function updateDraft(changes: Partial<NoteDraft>) {
    if (isDeletedRef.current) return;
    const nextDraft = { ...draft, ...changes };
    if (!isStorableText(nextDraft)) {
      void showDialog({
        title: i18n.t('notes.tooLong'),
        message: i18n.t('notes.editor.inputRefused'),
      });
      return;
    }
    setDraft(nextDraft);
    if (!isBlankText(nextDraft)) {
      saveNotes([applyNoteDraft(nextDraft, useNotes.getState().notesById[draft.id], Date.now())]);
    } else if (initialNote) {
      // Undo then restores the text as it was opened, not its last remaining character.
      saveNotes([initialNote]);
    } else {
      deleteNote(draft.id);
    }
  }

  function deleteDraft() {
    isDeletedRef.current = true;
    deleteNoteWithUndo(draft.id);
  }

  return { draft, isBlank, updateDraft, deleteDraft };
}
