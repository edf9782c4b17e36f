import { i18n } from '@/locales/i18n';
import { CalendarError, type CalendarErrorCode } from '@/services/calendar/CalendarStore';

/** A failed calendar call, as the user is told about it. */
export interface CalendarFailure {
  message: string;
  /** The write changed the calendar in part, so a repetition could add another copy. */
  isPartialWrite: boolean;
  needsCalendarApp: boolean;
}

export function getErrorCode(error: unknown): CalendarErrorCode {
  return error instanceof CalendarError ? error.code : 'platformFailure';
}

/** `summary` says that the action had no effect. The message of a partial write omits it. */
export function describeFailure(error: unknown, summary: string): CalendarFailure {
  const code = getErrorCode(error);
  const cause = i18n.t(`events.errorCauses.${code}`);
  const isPartialWrite =
    code === 'copyRemains' || code === 'occurrencesMissing' || code === 'unverifiedWrite';
  return {
    message: isPartialWrite ? cause : `${summary} ${cause}`,
    isPartialWrite,
    needsCalendarApp: isPartialWrite || code === 'unsafeWrite',
  };
}
