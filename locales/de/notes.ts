import type { notes as english } from '../en/notes';
import type { Translation } from '../Translation';

export const notes: Translation<typeof english> = {
  title: 'Notizen',
  noteCount_one: '{{count}} Notiz auf diesem Gerät',
  noteCount_other: '{{count}} Notizen auf diesem Gerät',
  matchCount: '{{matchCount}} von {{totalCount}} gefunden',
  add: 'Neue Notiz',
  search: 'Suchen',
  empty: 'Noch keine Notizen',
  emptyDetail:
    'Halte Listen und Ideen fest. Eine Notiz mit Datum erscheint an diesem Tag in deiner Woche.',
  updatedToday: 'Heute um {{time}} geändert',
  updatedOn: 'Am {{date}} geändert',
  tooLong: 'Zu lang',
  deleted: '„{{title}}“ gelöscht',
  editor: {
    title: 'Notiz bearbeiten',
    autosave: 'Wird beim Schreiben gespeichert',
    unsaved: 'Nicht gespeichert',
    deletedWhenBlank: 'Eine leere Notiz wird beim Verlassen gelöscht',
    titleLabel: 'Titel',
    dateLabel: 'Datum',
    bodyLabel: 'Text',
    bodyPlaceholder: 'Schreibe deine Notiz …',
    noDate: 'Kein Datum',
    removeDate: 'Datum entfernen',
    delete: 'Notiz löschen',
    done: 'Fertig',
    characterCount: '{{characterCount, number}} / {{limit, number}}',
    overLimit_one:
      '{{count, number}} Zeichen zu viel, erlaubt sind {{limit, number}}. Es bleibt hier erhalten, bis du den Text kürzt, fehlt aber überall sonst.',
    overLimit_other:
      '{{count, number}} Zeichen zu viel, erlaubt sind {{limit, number}}. Sie bleiben hier erhalten, bis du den Text kürzt, fehlen aber überall sonst.',
    inputRefused: 'Dieser Text ist viel zu lang für eine Notiz und wurde nicht eingefügt.',
    missing: 'Diese Notiz gibt es nicht mehr.',
  },
  storage: {
    readFailed: 'Deine Notizen konnten nicht geladen werden.',
    readFailedDetail: 'Sie sind unverändert auf diesem Gerät.',
    partialRead_one: '{{count}} Notiz konnte nicht geladen werden. Sie ist noch auf diesem Gerät.',
    partialRead_other:
      '{{count}} Notizen konnten nicht geladen werden. Sie sind noch auf diesem Gerät.',
    unreadable_one:
      '{{count}} Notiz ist beschädigt oder braucht eine neuere Version von Weekleaf. Sie bleibt auf diesem Gerät erhalten.',
    unreadable_other:
      '{{count}} Notizen sind beschädigt oder brauchen eine neuere Version von Weekleaf. Sie bleiben auf diesem Gerät erhalten.',
    writeFailed:
      'Deine letzten Änderungen an Notizen konnten nicht gespeichert werden. Gib Speicher frei und versuche es erneut, bevor du Weekleaf schließt.',
  },
  backup: {
    explanation:
      'Notizen gibt es nur auf diesem Gerät. Bewahre eine Sicherung an einem anderen Ort auf.',
    action: 'Notizen sichern',
    empty: 'Es gibt keine Notizen zum Sichern.',
    failed:
      'Die Sicherung konnte nicht erstellt werden. Prüfe, ob auf diesem Gerät Speicher frei ist.',
    incompleteTitle: 'Diese Sicherung wird unvollständig sein',
    incomplete_one: '{{count}} Notiz konnte nicht geladen werden und wird in der Datei fehlen.',
    incomplete_other:
      '{{count}} Notizen konnten nicht geladen werden und werden in der Datei fehlen.',
    confirmIncomplete: 'Die übrigen sichern',
  },
  restore: {
    action: 'Sicherung laden',
    successTitle: 'Sicherung wiederhergestellt',
    unsavedTitle: 'Sicherung gelesen, aber nicht gespeichert',
    failureTitle: 'Es wurde nichts wiederhergestellt',
    added_one: '{{count}} Notiz hinzugefügt.',
    added_other: '{{count}} Notizen hinzugefügt.',
    updated_one: '{{count}} Notiz auf einen neueren Stand gebracht.',
    updated_other: '{{count}} Notizen auf einen neueren Stand gebracht.',
    unchanged_one: '{{count}} Notiz war schon aktuell.',
    unchanged_other: '{{count}} Notizen waren schon aktuell.',
    skipped_one:
      '{{count}} Notiz übersprungen, weil ihr Stand auf diesem Gerät nicht geladen werden konnte.',
    skipped_other:
      '{{count}} Notizen übersprungen, weil ihr Stand auf diesem Gerät nicht geladen werden konnte.',
    nothingDeleted: 'Es wurde keine Notiz gelöscht.',
    failures: {
      tooLarge: '„{{fileName}}“ ist zu groß. Eine Sicherung hat höchstens {{megabyteCount}} MB.',
      fileUnreadable: '„{{fileName}}“ konnte nicht als Textdatei gelesen werden.',
      notBackup: '„{{fileName}}“ ist keine Notizsicherung von Weekleaf oder ist unvollständig.',
      newerVersion:
        '„{{fileName}}“ stammt aus einer neueren Version von Weekleaf. Aktualisiere zuerst die App.',
      invalidNote: '„{{fileName}}“ enthält eine beschädigte Notiz.',
      pickerFailed: 'Die Datei konnte nicht geöffnet werden.',
    },
  },
};
