import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { rootNavigation } from '@/app/navigation/routes';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { createStylesHook } from '@/components/theme/theme';
import { useShortDateFormat } from '@/components/useShortDateFormat';
import { SPACING } from '@/constants/layout';
import type { Note } from '@/domain/note';
import { getPreviewLine } from '@/domain/noteText';
import { useToday } from '@/stores/clock';

import { deleteNoteWithUndo } from './deleteNoteWithUndo';
import { SwipeToDeleteRow } from './SwipeToDeleteRow';
import { useUpdatedLabel } from './useUpdatedLabel';

export const NoteRow = memo(function NoteRow({ note }: { note: Note }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const formatShortDate = useShortDateFormat();
  const dateLabel = note.date && formatShortDate(note.date);
  const updatedLabel = useUpdatedLabel(note);
  const previewLine = getPreviewLine(note);
  return (
    <SwipeToDeleteRow
      itemId={note.id}
      testID="note-row"
      onPress={() => rootNavigation.navigate('NoteEditor', { noteId: note.id })}
      onDelete={() => deleteNoteWithUndo(note.id)}
    >
      <View style={styles.header}>
        <AppText weight="medium" numberOfLines={2} style={styles.title}>
          {note.title}
        </AppText>
        {!!dateLabel && <Chip label={dateLabel} isFilled={note.date === today} />}
      </View>
      {!!previewLine && (
        <AppText variant="detail" numberOfLines={1} style={styles.preview}>
          {previewLine}
        </AppText>
      )}
      <AppText variant="caption" tone="textSecondary" style={styles.footer}>
        {updatedLabel}
        {note.overflow && (
          <AppText variant="caption" weight="semibold" tone="accent">
            {` · ${t('notes.tooLong')}`}
          </AppText>
        )}
      </AppText>
    </SwipeToDeleteRow>
  );
});

const useStyles = createStylesHook((theme) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.medium,
  },
  title: {
    minWidth: 0,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140 * theme.fontScale,
    textAlign: 'left',
  },
  preview: { textAlign: 'left' },
  footer: { paddingTop: 2 },
}));
