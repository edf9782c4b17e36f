import type { Note } from '@/domain/note';

/** A note whose id and title derive from `index`. */
export function createNote(index: number, overrides: Partial<Note> = {}): Note {
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    title: `Note ${index}`,
    body: `Body ${index}`,
    createdAt: '2027-03-01T08:00:00.000Z',
    updatedAt: '2027-03-15T08:00:00.000Z',
    ...overrides,
  };
}
