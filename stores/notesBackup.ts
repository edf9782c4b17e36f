import type { LocalDate } from '@/domain/localDate';
import {
  parseBackup,
  selectNewerNotes,
  serializeBackup,
  type BackupFailure,
} from '@/domain/noteBackup';
import type { PickedFile, TextFile } from '@/services/files/FileExchange';

import { flushNotes, saveNotes, useNotes, useNotesStatus } from './notes';

/** 2,000 full-length notes need 20 MB in Latin script and 60 MB in Chinese. */
export const MAX_BACKUP_MEGABYTES = 100;

type RestoreFailure = BackupFailure | 'tooLarge' | 'fileUnreadable';

export interface RestoreResult {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Notes whose stored version could not be loaded and may be the newer one. */
  skippedCount: number;
  isStored: boolean;
}

export function createBackupFile(today: LocalDate): TextFile {
  return {
    fileName: `weekleaf-notes-${today}.json`,
    content: serializeBackup(useNotes.getState().notesById),
    mimeType: 'application/json',
    uti: 'public.json',
  };
}

/** Merges `file` into the notes, which must be hydrated. A failure changes nothing. */
export async function restoreBackupFile(file: PickedFile): Promise<RestoreResult | RestoreFailure> {
  if (file.byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) return 'tooLarge';
  const backupNotes = await file.readText().then(parseBackup, () => 'fileUnreadable' as const);
  if (typeof backupNotes === 'string') return backupNotes;

  const { notesById } = useNotes.getState();
  const loadFailures = new Map(useNotesStatus.getState().loadFailures);
  // A corrupt record can be replaced, because a backup key holds its text.
  const comparableNotes = backupNotes.filter(
    ({ id }) => !loadFailures.has(id) || loadFailures.get(id) === 'corrupt',
  );
  const newerNotes = selectNewerNotes(notesById, comparableNotes);
  saveNotes(newerNotes);
  for (const { id } of newerNotes) loadFailures.delete(id);
  useNotesStatus.setState({ loadFailures });

  const updatedCount = newerNotes.filter(({ id }) => notesById[id]).length;
  return {
    addedCount: newerNotes.length - updatedCount,
    updatedCount,
    unchangedCount: comparableNotes.length - newerNotes.length,
    skippedCount: backupNotes.length - comparableNotes.length,
    isStored: await flushNotes(),
  };
}
