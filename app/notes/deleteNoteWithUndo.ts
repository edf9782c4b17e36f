import { getShortTitle } from '@/app/events/eventLabels';
import { i18n } from '@/locales/i18n';
import { deleteNote, saveNotes, useNotes } from '@/stores/notes';
import { offerUndo } from '@/stores/snackbar';

/** Does nothing if no note has `noteId`. */
export function deleteNoteWithUndo(noteId: string): void {
  const note = useNotes.getState().notesById[noteId];
  if (!note) return;
  deleteNote(noteId);
  offerUndo({
    message: i18n.t('notes.deleted', { title: getShortTitle(note) }),
    onUndo: () => saveNotes([note]),
  });
}
