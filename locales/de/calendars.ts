import type { calendars as english } from '../en/calendars';
import type { Translation } from '../Translation';

export const calendars: Translation<typeof english> = {
  title: 'Kalender',
  selectionCount: '{{checkedCount}} von {{totalCount}} in deiner Woche sichtbar',
  readOnly: 'schreibgeschützt',
  hiddenBySystem: 'auf diesem Gerät ausgeblendet: in deiner Kalender-App einschalten',
  keepOne: 'Mindestens ein Kalender muss ausgewählt bleiben.',
  readFailed: 'Deine Kalender konnten nicht gelesen werden.',
  empty: 'Dieses Gerät hat noch keinen Kalender. Füge einen Termin hinzu, um einen anzulegen.',
};
