import type { PreviewContext } from '@/dev/PreviewContext';

// TODO: implement with the adapter over a fake `fetch`.
export function createPreviewHolidays(_context: PreviewContext) {
  return { holidayProvider: {}, controls: {} };
}
