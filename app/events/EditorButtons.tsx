import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { useTheme } from '@/components/theme/theme';

import type { EventEditor } from './useEventEditor';

/** The window width, divided by the font scale, that Save's label needs beside three buttons. */
const MIN_LABELLED_WIDTH = 195;

interface EditorButtonsProps {
  editor: EventEditor;
  isReadOnly: boolean;
  onSave: () => void;
}

/** Delete, Duplicate and Save, as far as they apply. */
export function EditorButtons({ editor, isReadOnly, onSave }: EditorButtonsProps) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const isNarrow = useWindowDimensions().width / fontScale < MIN_LABELLED_WIDTH;
  const { storedEvent, isNew, isWriteBlocked } = editor;
  const existingEvent = isNew ? undefined : storedEvent;
  const isSaveIconOnly = isNarrow && !!existingEvent;
  return (
    <>
      {existingEvent && !isReadOnly && (
        <AppButton
          isIconOnly
          isDestructive
          icon="trash-can-outline"
          label={t('common.delete')}
          isDisabled={isWriteBlocked}
          onPress={() => editor.deleteEvent(existingEvent)}
          testID="delete-button"
        />
      )}
      {existingEvent && (
        <AppButton
          isIconOnly={!isReadOnly}
          isFlexible={isReadOnly}
          variant={isReadOnly ? 'filled' : 'outlined'}
          icon="content-copy"
          label={t('events.duplicate')}
          isDisabled={isWriteBlocked || !existingEvent.details}
          onPress={editor.duplicateEvent}
          testID="duplicate-button"
        />
      )}
      {!isReadOnly && (
        <AppButton
          isFlexible
          isIconOnly={isSaveIconOnly}
          variant="filled"
          icon={isSaveIconOnly ? 'check' : undefined}
          label={t(isNew && storedEvent ? 'events.saveAsNew' : 'common.save')}
          isDisabled={isWriteBlocked}
          onPress={onSave}
          testID="save-button"
        />
      )}
    </>
  );
}
