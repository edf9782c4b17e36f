import { RowList } from '@/components/ui/RowList';
import { useScrollReset } from '@/components/useScrollReset';
import type { Note } from '@/domain/note';

import { NoteRow } from './NoteRow';

const getNoteId = ({ id }: Note) => id;
const renderNote = ({ item }: { item: Note }) => <NoteRow note={item} />;

/** Scrolls to the top for a new `query`. */
export function NoteList({ notes, query }: { notes: readonly Note[]; query: string }) {
  const listRef = useScrollReset<Note>(query);
  return <RowList ref={listRef} data={notes} keyExtractor={getNoteId} renderItem={renderNote} />;
}
