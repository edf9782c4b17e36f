import { act, renderHook } from '@testing-library/react-native';

import { useWeekMoonPhases } from '@/app/moon/useWeekMoonPhases';
import { useWeekSchoolHolidays } from '@/app/schoolHolidays/useWeekSchoolHolidays';
import { createLocalDate } from '@/domain/localDate';
import { updateSettings } from '@/stores/settings';

const WEEK_START = createLocalDate(2027, 1, 4);

const mockRecordTableLoad = jest.fn();
jest.mock('@/assets/data/schoolHolidays.json', () => {
  mockRecordTableLoad();
  return jest.requireActual('@/assets/data/schoolHolidays.json');
});

test('useWeekSchoolHolidays loads the table only once the feature is on', () => {
  updateSettings({ schoolOn: false, schoolRegion: 'DE-NW' });
  const { result, rerender } = renderHook(useWeekSchoolHolidays, { initialProps: WEEK_START });
  expect(result.current).toEqual([]);
  expect(mockRecordTableLoad).not.toHaveBeenCalled();

  act(() => updateSettings({ schoolOn: true }));
  const annotations = result.current;
  expect(annotations).toEqual([
    { startDate: '2026-12-23', endDate: '2027-01-06', name: 'Christmas holidays' },
  ]);
  expect(mockRecordTableLoad).toHaveBeenCalledTimes(1);

  rerender(WEEK_START);
  expect(result.current).toBe(annotations);
});

test('useWeekMoonPhases follows the settings and keeps its result between renders', () => {
  const { result, rerender } = renderHook(useWeekMoonPhases, { initialProps: WEEK_START });
  const annotations = result.current;
  expect(annotations).toMatchObject([{ date: '2027-01-07', phase: 'new' }]);

  rerender(WEEK_START);
  expect(result.current).toBe(annotations);

  act(() => updateSettings({ moonMethod: 'average' }));
  expect(result.current).toMatchObject([{ date: '2027-01-08', phase: 'new' }]);

  act(() => updateSettings({ moonOn: false }));
  expect(result.current).toEqual([]);
});
