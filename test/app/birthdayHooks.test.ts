import '@/locales/i18n';

import { act, renderHook } from '@testing-library/react-native';

import { useNoteBirthdays } from '@/app/birthdays/useNoteBirthdays';
import { useWeekBirthdays } from '@/app/birthdays/useWeekBirthdays';
import { parseNoteBirthdays } from '@/domain/birthday';
import { buildBirthdayIndex } from '@/domain/birthdayIndex';
import { setBirthdays } from '@/stores/birthdays';
import { saveNotes } from '@/stores/notes';

function loadBirthdays(noteText) {
  const index = buildBirthdayIndex(parseNoteBirthdays(noteText), 2027);
  act(() => setBirthdays({ index, contactsStatus: 'loaded' }));
}

describe('useWeekBirthdays', () => {
  test.each([
    ['2027-12-27', ['2027-12-31 Eve 37', '2028-01-01 Jan 38']],
    ['2027-02-22', ['2027-02-28 Leo 27', '2027-02-28 Mia 26']],
    ['2027-03-01', []],
    ['2028-02-28', ['2028-02-28 Mia 27', '2028-02-29 Leo 28']],
    ['2000-02-28', ['2000-02-29 Leo 0']],
    ['1999-02-22', []],
  ])('the week of %s has %j', (weekStart, expectedLines) => {
    loadBirthdays('#01.01.1990#Jan# #31.12.1990#Eve# #29.02.2000#Leo# #28.02.2001#Mia#');
    const { result } = renderHook(() => useWeekBirthdays(weekStart));
    const lines = result.current.map(({ date, name, age }) => `${date} ${name} ${age}`);
    expect(lines).toEqual(expectedLines);
  });

  test('does not render again when a birthday of another week changes', () => {
    loadBirthdays('#12.05.1990#Lena#');
    const useSpiedHook = jest.fn(useWeekBirthdays);
    const { result } = renderHook(() => useSpiedHook('2027-05-10'));
    useSpiedHook.mockClear();
    loadBirthdays('#01.01.1990#Jan# #12.05.1990#Lena#');
    expect(useSpiedHook).not.toHaveBeenCalled();
    loadBirthdays('#12.05.1991#Lena#');
    expect(result.current).toMatchObject([{ age: 36 }]);
  });
});

test('useNoteBirthdays parses only the edited note and keeps an unchanged result', () => {
  const readBody = jest.fn(() => '#01.01.1990#Jan#');
  const uneditedNote = Object.defineProperty({ id: 'a', title: 'A' }, 'body', { get: readBody });
  saveNotes([uneditedNote, { id: 'b', title: 'B', body: '#12.05.1990#Lena#' }]);
  const { result } = renderHook(useNoteBirthdays);
  const initialBirthdays = result.current;

  act(() => saveNotes([{ id: 'b', title: 'B', body: '#12.05.1990#Lena# likes tea' }]));
  expect(result.current).toBe(initialBirthdays);
  act(() => saveNotes([{ id: 'b', title: '#13.05.1990#Mika#', body: '' }]));
  expect(result.current).toMatchObject([{ name: 'Jan' }, { name: 'Mika' }]);
  expect(readBody).toHaveBeenCalledTimes(1);
});
