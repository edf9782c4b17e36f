import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { AppTextInput } from '@/components/common/AppTextInput';
import { FormRow } from '@/components/common/FormRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { useFormScroll } from '@/components/useFormScroll';
import type { Note } from '@/domain/note';
import { getFirstLine, MAX_CHARACTER_COUNTS } from '@/domain/noteText';
import { useNotes, useNotesStatus } from '@/stores/notes';

import { NoteBodyField } from './NoteBodyField';
import { NoteDateRow } from './NoteDateRow';
import { WriteFailureBanner } from './NoteStorageBanners';
import { useCharacterLimit } from './useCharacterLimit';
import { useNoteDraft } from './useNoteDraft';
import { useUpdatedLabel } from './useUpdatedLabel';

interface NoteFormProps {
  initialNote: Note | undefined;
  onClose: () => void;
}

export function NoteForm({ initialNote, onClose }: NoteFormProps) {
  const { t } = useTranslation();
  const bodyInputRef = useRef<TextInput>(null);
  const { scrollProps, viewportHeight, getSectionProps, getInputProps } = useFormScroll<'body'>();
  const { draft, isBlank, updateDraft, deleteDraft } = useNoteDraft(initialNote);
  const hasWriteFailure = useNotesStatus((status) => status.hasWriteFailure);
  const updatedLabel = useUpdatedLabel(useNotes((state) => state.notesById[draft.id]));
  const titleMessages = useCharacterLimit(draft.title.trim(), MAX_CHARACTER_COUNTS.title);

  function getSubtitle() {
    if (hasWriteFailure) return t('notes.editor.unsaved');
    if (isBlank && initialNote) return t('notes.editor.deletedWhenBlank');
    return updatedLabel ?? t('notes.editor.autosave');
  }

  return (
    <Screen
      title={t(initialNote ? 'notes.editor.title' : 'notes.add')}
      subtitle={getSubtitle()}
      testID="note-editor"
      footer={
        <ActionBar onBack={onClose}>
          <AppButton
            icon="trash-can-outline"
            isIconOnly
            isDestructive
            label={t('notes.editor.delete')}
            onPress={() => {
              deleteDraft();
              onClose();
            }}
            testID="delete-note-button"
          />
          <AppButton
            isFlexible
            variant="filled"
            label={t('notes.editor.done')}
            onPress={onClose}
            testID="save-button"
          />
        </ActionBar>
      }
    >
      <ScrollColumn {...scrollProps}>
        <WriteFailureBanner />
        <FormRow label={t('notes.editor.titleLabel')} {...titleMessages}>
          <AppTextInput
            label={t('notes.editor.titleLabel')}
            placeholder={getFirstLine(draft.body)}
            value={draft.title}
            onChangeText={(title) => updateDraft({ title })}
            autoFocus={!initialNote}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => bodyInputRef.current?.focus()}
            testID="note-title-input"
          />
        </FormRow>
        <NoteDateRow date={draft.date} onChange={(date) => updateDraft({ date })} />
        <NoteBodyField
          ref={bodyInputRef}
          body={draft.body}
          onChange={(body) => updateDraft({ body })}
          maxHeight={viewportHeight}
          {...getSectionProps('body')}
          {...getInputProps('body')}
        />
      </ScrollColumn>
    </Screen>
  );
}
