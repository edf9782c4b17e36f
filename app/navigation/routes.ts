import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EventEditorParams } from '@/app/events/EventEditorParams';
import type { LocalDate } from '@/domain/localDate';
import { showDate } from '@/stores/displayedWeek';

export type TabParams = Record<
  'Week' | 'Birthdays' | 'Holidays' | 'SchoolHolidays' | 'Moon' | 'Notes',
  undefined
>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EventEditor: EventEditorParams;
  /** Without `noteId` the editor starts a new note. */
  NoteEditor: { noteId?: string };
  Calendars: undefined;
  Search: undefined;
  Settings: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

/** Navigates from event handlers without subscribing a component to the navigation state. */
export const rootNavigation = createNavigationContainerRef<StackParams>();

/** Closes every stacked screen and displays the week of `date`. */
export function openWeek(date: LocalDate, highlightedEventKey?: string): void {
  rootNavigation.navigate('Tabs', { screen: 'Week' }, { pop: true });
  showDate(date, highlightedEventKey);
}
