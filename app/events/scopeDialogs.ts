import type { CalendarEvent } from '@/domain/calendarEvent';
import {
  getSafeEditScopes,
  type EventChanges,
  type EventDetails,
  type SeriesScope,
} from '@/domain/eventDetails';
import { i18n } from '@/locales/i18n';
import type { CalendarStore } from '@/services/calendar/CalendarStore';
import { showDialog, type DialogChoice } from '@/stores/dialog';

import { getCalendarAppChoice, openInCalendarApp } from './calendarApp';
import { getShortTitle } from './eventLabels';

const SCOPE_TEST_IDS: Record<SeriesScope, string> = {
  single: 'confirm-button',
  following: 'scope-following-button',
  series: 'scope-series-button',
};

interface ScopeQuestion {
  event: CalendarEvent;
  safeScopes: SeriesScope[];
  title: string;
  warning?: string;
  isDestructive?: boolean;
}

function explainScopes({ event, safeScopes }: ScopeQuestion): string | undefined {
  if (safeScopes.length === 0) return i18n.t('events.errorCauses.unsafeWrite');
  if (event.seriesRole === 'none') return undefined;
  return i18n.t(`events.scopes.${safeScopes.includes('single') ? 'repeats' : 'singleUnavailable'}`);
}

/** Resolves to undefined if the user cancels or continues in the calendar app. */
async function askForScope(
  calendarStore: CalendarStore,
  question: ScopeQuestion,
): Promise<SeriesScope | undefined> {
  const { event, safeScopes, title, warning, isDestructive } = question;
  const isSeries = event.seriesRole !== 'none';
  const choices: DialogChoice<SeriesScope | 'calendarApp'>[] = safeScopes.map((scope) => ({
    label: i18n.t(isSeries ? `events.scopes.${scope}` : 'common.delete'),
    value: scope,
    isDestructive,
    testID: SCOPE_TEST_IDS[scope],
  }));
  // The first choice is the primary button, which is never a wider scope than one event.
  if (!safeScopes.includes('single')) choices.unshift(getCalendarAppChoice());
  else if (isSeries && safeScopes.length < Object.keys(SCOPE_TEST_IDS).length) {
    choices.push(getCalendarAppChoice());
  }

  const message = [explainScopes(question), warning].filter(Boolean).join(' ');
  const choice = await showDialog({ title, message, choices });
  if (choice !== 'calendarApp') return choice;
  openInCalendarApp(calendarStore, event);
  return undefined;
}

/** The one confirmation of a deletion. */
export function askForDeleteScope(
  calendarStore: CalendarStore,
  { event, deleteScopes, hasAttendees }: EventDetails,
): Promise<SeriesScope | undefined> {
  return askForScope(calendarStore, {
    event,
    safeScopes: deleteScopes,
    title: i18n.t('events.deletion.title', { title: getShortTitle(event) }),
    warning: hasAttendees ? i18n.t('events.deletion.hasAttendees') : undefined,
    isDestructive: true,
  });
}

/** Asks nothing for a single event on which the platform performs `changes` safely. */
export async function askForEditScope(
  calendarStore: CalendarStore,
  details: EventDetails,
  changes: EventChanges,
): Promise<SeriesScope | undefined> {
  const { event } = details;
  const safeScopes = getSafeEditScopes(details, changes);
  if (event.seriesRole === 'none' && safeScopes.includes('single')) return 'single';
  return askForScope(calendarStore, {
    event,
    safeScopes,
    title: i18n.t('events.scopes.saveTitle', { title: getShortTitle(event) }),
  });
}
