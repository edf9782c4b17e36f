import type { TFunction } from 'i18next';
import { createContext, use } from 'react';
import type { AccessibilityActionInfo } from 'react-native';

import type { Formatters } from '@/locales/formatters';

import type { CellStyles } from './cells/cellStyles';
import type { CalendarsById } from './data/useCalendarsById';
import type { WeekActions } from './useWeekActions';
import type { WeekLayout } from './weekLayout';

/** What every cell and row needs. One context read is cheaper than a subscription per row. */
interface WeekView {
  layout: WeekLayout;
  styles: CellStyles;
  actions: WeekActions;
  calendarsById: CalendarsById;
  eventAccessibilityActions: AccessibilityActionInfo[];
  formatters: Formatters;
  t: TFunction;
}

export const WeekViewContext = createContext<WeekView | null>(null);

export function useWeekView(): WeekView {
  const weekView = use(WeekViewContext);
  if (!weekView) throw new Error('useWeekView was called outside WeekViewContext');
  return weekView;
}
