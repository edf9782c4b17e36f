import { convertOffsets, getOffsetChoices, replaceOffset } from '@/domain/reminders';

test('getOffsetChoices omits the other reminders and includes the edited one', () => {
  expect(getOffsetChoices('allDay', [540, -95], -95)).toEqual([-95, -360, -900, -2340, -9540]);
});

test.each([
  [undefined, -30, [-15, -30, -60]],
  [-15, -120, [-60, -120]],
  [-15, undefined, [-60]],
  [-15, -60, [-60]],
])('replaceOffset of %s with %s gives %j', (oldOffset, newOffset, expected) => {
  expect(replaceOffset([-15, -60], oldOffset, newOffset)).toEqual(expected);
});

test('convertOffsets keeps the number of days before the event', () => {
  expect(convertOffsets([10, 0, -30, -1440, -10_080], 'allDay')).toEqual([540, -900, -9540]);
  expect(convertOffsets([540, -360, -900, -9540], 'timed')).toEqual([0, -1440, -10_080]);
});
