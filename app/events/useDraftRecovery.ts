import { useEffect } from 'react';

import { rootNavigation } from '@/app/navigation/routes';
import { i18n } from '@/locales/i18n';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { useServices } from '@/services/Services';
import { backUpRecord, parseRecord } from '@/services/versionedRecord';
import { showMessage } from '@/stores/snackbar';

import { DRAFT_KEY, draftFormat } from './draftRecord';

async function recoverDraft(storage: KeyValueStorage): Promise<void> {
  const text = await storage.getItem(DRAFT_KEY);
  if (text === null) return;
  const record = parseRecord(text, draftFormat);
  if (record.status === 'valid') {
    rootNavigation.navigate('EventEditor', { ...record.state, isRecovered: true });
  } else {
    await backUpRecord(storage, DRAFT_KEY, text);
    showMessage(i18n.t('events.notices.draftUnreadable'));
  }
  await storage.removeItem(DRAFT_KEY);
}

/** Reopens the editor that `useDraftBackup` stored before the app reloaded. */
export function useDraftRecovery(): void {
  const { storage } = useServices();
  useEffect(() => {
    // After a storage failure the record stays for the next launch.
    recoverDraft(storage).catch(() => undefined);
  }, [storage]);
}
