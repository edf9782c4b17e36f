import { create } from 'zustand';

import type { Note } from '@/domain/note';

// TODO: implement.
/** A `Note` object is replaced only when that note changes. */
export const useNotes = create<{ notesById: Record<string, Note> }>(() => ({ notesById: {} }));
