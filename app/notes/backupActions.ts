import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/Services';
import { useClock } from '@/stores/clock';
import { showDialog } from '@/stores/dialog';
import { hydrateNotes, useNotes, useNotesStatus } from '@/stores/notes';
import {
  createBackupFile,
  MAX_BACKUP_MEGABYTES,
  restoreBackupFile,
  type RestoreResult,
} from '@/stores/notesBackup';
import { showMessage } from '@/stores/snackbar';

/** Retries failed reads. Resolves to false, after telling the user, if no note could be listed. */
async function ensureHydration({ storage }: Services): Promise<boolean> {
  await hydrateNotes(storage);
  const isComplete = useNotesStatus.getState().hydration === 'complete';
  if (!isComplete) showMessage(i18n.t('notes.storage.readFailed'));
  return isComplete;
}

function confirmIncompleteBackup(missingCount: number): Promise<boolean | undefined> {
  return showDialog({
    title: i18n.t('notes.backup.incompleteTitle'),
    message: i18n.t('notes.backup.incomplete', { count: missingCount }),
    choices: [{ label: i18n.t('notes.backup.confirmIncomplete'), value: true }],
  });
}

/** Passes a backup file to the share sheet. Never rejects. */
export async function backUpNotes(services: Services): Promise<void> {
  if (!(await ensureHydration(services))) return;
  const missingCount = useNotesStatus.getState().loadFailures.size;
  if (Object.keys(useNotes.getState().notesById).length === 0) {
    showMessage(i18n.t(missingCount > 0 ? 'notes.storage.readFailed' : 'notes.backup.empty'));
    return;
  }
  if (missingCount > 0 && !(await confirmIncompleteBackup(missingCount))) return;
  try {
    await services.fileExchange.shareFile(createBackupFile(useClock.getState().today));
  } catch {
    showMessage(i18n.t('notes.backup.failed'));
  }
}

function showRestoreResult(result: RestoreResult): void {
  const countLines = (['added', 'updated', 'unchanged', 'skipped'] as const).flatMap((outcome) => {
    const count = result[`${outcome}Count`];
    return count > 0 ? i18n.t(`notes.restore.${outcome}`, { count }) : [];
  });
  const [titleKey, lastLineKey] = result.isStored
    ? (['notes.restore.successTitle', 'notes.restore.nothingDeleted'] as const)
    : (['notes.restore.unsavedTitle', 'notes.storage.writeFailed'] as const);
  void showDialog({
    title: i18n.t(titleKey),
    message: [...countLines, i18n.t(lastLineKey)].join('\n'),
  });
}

function showRestoreFailure(message: string): void {
  void showDialog({ title: i18n.t('notes.restore.failureTitle'), message });
}

/** Merges a file from the document picker into the notes and reports the result. Never rejects. */
export async function restoreNotes(services: Services): Promise<void> {
  if (!(await ensureHydration(services))) return;
  const file = await services.fileExchange
    .pickFile()
    .catch(() => showRestoreFailure(i18n.t('notes.restore.failures.pickerFailed')));
  if (!file) return;
  const result = await restoreBackupFile(file);
  if (typeof result !== 'string') return showRestoreResult(result);
  showRestoreFailure(
    i18n.t(`notes.restore.failures.${result}`, {
      fileName: file.fileName,
      megabyteCount: MAX_BACKUP_MEGABYTES,
    }),
  );
}
