import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useNotes } from '@/stores/notes';

import { NoteForm } from './NoteForm';

export function NoteEditorScreen({ navigation, route }: StackScreenProps<'NoteEditor'>) {
  const { t } = useTranslation();
  const { noteId } = route.params;
  const [initialNote] = useState(() =>
    noteId ? useNotes.getState().notesById[noteId] : undefined,
  );

  function closeEditor() {
    // The buttons stay pressable during the closing transition.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (noteId && !initialNote) {
    return (
      <Screen title={t('notes.editor.title')} footer={<ActionBar onBack={closeEditor} />}>
        <StateView illustration="note" message={t('notes.editor.missing')} />
      </Screen>
    );
  }
  return <NoteForm initialNote={initialNote} onClose={closeEditor} />;
}
