import fc from 'fast-check';

import { reconcileSelection } from '@/domain/calendarSelection';

it.each([
  ['selects all on first launch', '', undefined, 'abc', 'abc'],
  ['keeps a selection', 'b', 'abc', 'abc', 'b'],
  ['drops a deleted calendar', 'ab', 'abc', 'bc', 'b'],
  ['selects all if no selected calendar remains', 'a', 'abc', 'bc', 'bc'],
  ['selects all if a new calendar replaces the selected one', 'a', 'ab', 'bc', 'bc'],
  ['selects a new calendar', 'a', 'ab', 'abc', 'ac'],
  ['treats all as known without knownCalendarIds', 'a', undefined, 'abc', 'a'],
])('%s', (_description, selectedIds, knownIds, deviceIds, expectedIds) => {
  const saved = { selectedCalendarIds: [...selectedIds], knownCalendarIds: knownIds?.split('') };
  expect(reconcileSelection(saved, [...deviceIds])).toEqual({
    selectedCalendarIds: [...expectedIds],
    knownCalendarIds: [...deviceIds],
  });
});

it('keeps the saved selection after an empty read', () => {
  const saved = { selectedCalendarIds: ['a'], knownCalendarIds: ['a', 'b'] };
  expect(reconcileSelection(saved, [])).toBe(saved);
});

it('returns a non-empty subset of the device calendars and is idempotent', () => {
  const ids = [...'abcdef'];
  const selections = fc.record({
    selectedCalendarIds: fc.subarray(ids),
    knownCalendarIds: fc.option(fc.subarray(ids), { nil: undefined }),
  });
  fc.assert(
    fc.property(selections, fc.subarray(ids, { minLength: 1 }), (saved, deviceIds) => {
      const selection = reconcileSelection(saved, deviceIds);
      expect(selection.selectedCalendarIds).not.toHaveLength(0);
      expect(deviceIds).toEqual(expect.arrayContaining(selection.selectedCalendarIds));
      expect(reconcileSelection(selection, deviceIds)).toEqual(selection);
    }),
  );
});
