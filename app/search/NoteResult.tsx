import { rootNavigation } from '@/app/navigation/routes';
import { Icon } from '@/components/common/Icon';
import type { Note } from '@/domain/note';
import { getPreviewLine } from '@/domain/noteText';
import { getSearchExcerpt } from '@/domain/searchExcerpt';

import { ResultCard } from './ResultCard';

export function NoteResult({ note, query }: { note: Note; query: string }) {
  return (
    <ResultCard
      marker={<Icon name="note-text-outline" size={18} />}
      title={note.title}
      details={[getSearchExcerpt(note.body, query, note.title) || getPreviewLine(note)]}
      onPress={() => rootNavigation.navigate('NoteEditor', { noteId: note.id })}
    />
  );
}
