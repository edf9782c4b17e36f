import type { events as english } from '../en/events';
import type { Translation } from '../Translation';

export const events: Translation<typeof english> = {
  headings: {
    create: 'Neuer Termin',
    edit: 'Termin bearbeiten',
    duplicate: 'Termin duplizieren',
    restore: 'Termin wiederherstellen',
    readOnly: 'Termin',
  },
  fields: {
    title: 'Titel',
    calendar: 'Kalender',
    start: 'Beginn',
    end: 'Ende',
    repeat: 'Wiederholen',
    seriesEnd: 'Bis',
    reminder: 'Erinnerung',
    location: 'Ort',
    notes: 'Notizen',
  },
  pickers: {
    start: { date: 'Startdatum', time: 'Startzeit' },
    end: { date: 'Enddatum', time: 'Endzeit' },
  },
  duplicate: 'Duplizieren',
  saveAsNew: 'Als neuen Termin speichern',
  openInCalendarApp: 'In Kalender-App öffnen',
  calendarAppFailed: 'Die Kalender-App konnte nicht geöffnet werden.',
  draftErrors: {
    titleMissing: 'Gib einen Titel ein.',
    endBeforeStart: 'Das Ende darf nicht vor dem Beginn liegen.',
    seriesEndBeforeStart: 'Der letzte Tag darf nicht vor dem Beginn liegen.',
  },
  failures: {
    save: 'Der Termin konnte nicht gespeichert werden.',
    delete: '„{{title}}“ konnte nicht gelöscht werden.',
    restore: 'Der Termin konnte nicht wiederhergestellt werden.',
    read: 'Einige Angaben zu diesem Termin konnten nicht gelesen werden.',
  },
  errorCauses: {
    permissionDenied: 'Der Kalenderzugriff fehlt. Erlaube ihn und versuche es erneut.',
    eventNotFound: 'Der Termin wurde in einer anderen App gelöscht oder verschoben.',
    calendarNotWritable: 'Der Kalender ist schreibgeschützt oder wurde entfernt.',
    unsafeWrite: 'Diese Änderung kann nur deine Kalender-App sicher vornehmen.',
    copyRemains:
      'Deine Änderung wurde als Kopie gespeichert, aber das Original ließ sich nicht entfernen. Den Termin gibt es jetzt doppelt: Lösche den überflüssigen.',
    occurrencesMissing:
      'Auch andere Termine dieser Serie sind verschwunden. Prüfe die Serie in deiner Kalender-App.',
    unverifiedWrite:
      'Weekleaf kann nicht feststellen, ob die Änderung abgeschlossen wurde. Prüfe den Termin in deiner Kalender-App.',
    platformFailure: 'Bitte versuche es erneut.',
  },
  notices: {
    changedElsewhere:
      'Dieser Termin wurde in einer anderen App geändert. Deine Eingaben bleiben erhalten, alles andere ist auf dem neuesten Stand.',
    deletedElsewhere:
      'Dieser Termin wurde in einer anderen App gelöscht oder verschoben. Was du hier siehst, kannst du als neuen Termin speichern.',
    draftUnreadable: 'Der Termin, den du bearbeitet hast, ließ sich nicht wieder öffnen.',
    timeZoneChanged: 'Deine Zeitzone hat sich geändert. Prüfe die Zeiten, bevor du speicherst.',
    readOnly:
      'Dieser Kalender ist schreibgeschützt. Du kannst den Termin in einen eigenen Kalender duplizieren.',
    scheduleLocked:
      'Zeit und Erinnerungen dieses Termins kann nur deine Kalender-App sicher ändern.',
  },
  calendar: {
    choose: 'Kalender wählen',
    lockReasons: {
      series: 'Ein Serientermin bleibt in seinem Kalender.',
      attendees: 'Ein Termin mit Gästen bleibt in seinem Kalender.',
    },
    hiddenBySystem:
      'Dieser Kalender ist auf dem Gerät ausgeblendet. Seine Termine erscheinen nicht in deiner Woche.',
    noneWritable: 'Es gibt keinen Kalender für neue Termine.',
    localExplanation: 'Weekleaf kann einen anlegen, der nur auf diesem Gerät gespeichert wird.',
    createLocal: 'Kalender anlegen',
    localTitle: 'Weekleaf',
    createFailed: 'Der Kalender konnte nicht angelegt werden.',
  },
  repeat: {
    never: 'Nie',
    unknownRule: 'Serientermin',
    daily_one: 'Täglich',
    daily_other: 'Alle {{count}} Tage',
    weekly_one: 'Wöchentlich',
    weekly_other: 'Alle {{count}} Wochen',
    monthly_one: 'Monatlich',
    monthly_other: 'Alle {{count}} Monate',
    yearly_one: 'Jährlich',
    yearly_other: 'Alle {{count}} Jahre',
    ruleWithEnd: '{{rule}}, bis {{date}}',
    noEnd: 'Kein Enddatum',
    pickEnd: 'Wiederholen bis',
    removeEnd: 'Enddatum entfernen',
    endRequired: 'Auf diesem Gerät braucht eine ganztägige Serie ein Enddatum.',
    shortMonths: 'Monate ohne diesen Tag werden übersprungen.',
    commonYears: 'Wiederholt sich nur in Schaltjahren.',
    lockedTitle: 'Wiederholung ändern?',
    lockedMessage:
      'Weekleaf legt sie nur für neue Termine fest. Ändere sie in deiner Kalender-App oder dupliziere den Termin.',
  },
  reminders: {
    none: 'Keine',
    add: 'Erinnerung hinzufügen',
    deliveredBy: 'Der Kalender deines Geräts erinnert dich',
    atStart: 'Zu Beginn',
    before: '{{duration}} vorher',
    after: '{{duration}} nach Beginn',
    sameDay: 'Am selben Tag',
    dayWithTime: '{{day}} um {{time}}',
    minutes_one: '{{count}} Minute',
    minutes_other: '{{count}} Minuten',
    hours_one: '{{count}} Stunde',
    hours_other: '{{count}} Stunden',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
    weeks_one: '{{count}} Woche',
    weeks_other: '{{count}} Wochen',
    setElsewhere: 'In anderer App festgelegt',
    othersKept_one: '{{count}} Erinnerung, die Weekleaf nicht anzeigen kann, bleibt erhalten.',
    othersKept_other: '{{count}} Erinnerungen, die Weekleaf nicht anzeigen kann, bleiben erhalten.',
    locked:
      'Dieser Termin hat eine ortsbezogene Erinnerung. Ändere seine Erinnerungen in deiner Kalender-App.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    restoreTitle: 'Soll der Termin gelöscht bleiben?',
    confirm: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
  scopes: {
    single: 'Nur diesen Termin',
    following: 'Diesen und alle folgenden',
    series: 'Alle Termine',
    saveTitle: '„{{title}}“ ändern?',
    repeats: 'Dieser Termin wiederholt sich.',
    singleUnavailable:
      'Dieser Termin wiederholt sich. Geht es nur um diesen einen, nutze deine Kalender-App.',
  },
  deletion: {
    title: '„{{title}}“ löschen?',
    hasAttendees: 'Dieser Termin hat Gäste, die vielleicht benachrichtigt werden.',
    done: '„{{title}}“ gelöscht',
    readOnly:
      '„{{title}}“ steht in einem schreibgeschützten Kalender und lässt sich nicht löschen.',
    openInEditor: 'Zum Bearbeiten öffnen',
  },
};
