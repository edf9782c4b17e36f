import { act, renderHook } from '@testing-library/react-native';

import { useWeekNotes } from '@/app/notes/useWeekNotes';
import { addDays, createLocalDate } from '@/domain/localDate';
import { deleteNote, saveNotes, useNotes } from '@/stores/notes';
import { createNote } from '@/test/support/notes';

const WEEK_START = createLocalDate(2027, 3, 29);

beforeEach(() => {
  useNotes.setState({ notesById: {} });
});

it('returns the notes of the seven days from weekStart', () => {
  saveNotes([
    ...[-1, 0, 6, 7].map((dayCount, index) =>
      createNote(index, { date: addDays(WEEK_START, dayCount) }),
    ),
    createNote(4),
  ]);
  const { result, rerender } = renderHook(useWeekNotes, { initialProps: WEEK_START });
  expect(result.current.map(({ title }) => title)).toEqual(['Note 1', 'Note 2']);
  rerender(addDays(WEEK_START, 7));
  expect(result.current.map(({ title }) => title)).toEqual(['Note 3']);
});

it('renders again only if an annotation of the week changes', () => {
  const note = createNote(1, { date: WEEK_START });
  saveNotes([note, createNote(2, { date: WEEK_START })]);
  const useCountedHook = jest.fn(useWeekNotes);
  const { result } = renderHook(useCountedHook, { initialProps: WEEK_START });

  act(() => saveNotes([{ ...note, body: 'Typed', updatedAt: '2027-03-31T08:00:00.000Z' }]));
  act(() => saveNotes([createNote(3, { date: addDays(WEEK_START, 7) })]));
  expect(useCountedHook).toHaveBeenCalledTimes(1);

  act(() => saveNotes([{ ...note, title: 'Renamed' }]));
  expect(result.current.map(({ title }) => title)).toEqual(['Renamed', 'Note 2']);
  act(() => deleteNote(note.id));
  expect(result.current.map(({ title }) => title)).toEqual(['Note 2']);
});
