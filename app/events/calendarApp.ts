import type { ButtonAction } from '@/components/common/AppButton';
import type { CalendarEvent } from '@/domain/calendarEvent';
import { i18n } from '@/locales/i18n';
import type { CalendarStore } from '@/services/calendar/CalendarStore';
import { showDialog } from '@/stores/dialog';
import { showMessage } from '@/stores/snackbar';

/** Reports its own failure. */
export function openInCalendarApp(calendarStore: CalendarStore, event: CalendarEvent): void {
  calendarStore
    .openInCalendarApp(event)
    .catch(() => showMessage(i18n.t('events.calendarAppFailed')));
}

export function getCalendarAppAction(
  calendarStore: CalendarStore,
  event: CalendarEvent,
): ButtonAction {
  return {
    label: i18n.t('events.openInCalendarApp'),
    icon: 'open-in-new',
    onPress: () => openInCalendarApp(calendarStore, event),
  };
}

export function getCalendarAppChoice() {
  return {
    label: i18n.t('events.openInCalendarApp'),
    value: 'calendarApp',
    testID: 'calendar-app-button',
  } as const;
}

/** Shows a dialog whose only choice opens `event` in the system's calendar app. */
export async function offerCalendarApp(
  calendarStore: CalendarStore,
  event: CalendarEvent,
  texts: { title: string; message: string },
): Promise<void> {
  const choices = [getCalendarAppChoice()];
  const choice = await showDialog({ ...texts, choices, dismissLabel: i18n.t('common.close') });
  if (choice) openInCalendarApp(calendarStore, event);
}
