import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useServices } from '@/services/Services';
import { countFailedReads, flushNotes, hydrateNotes, useNotesStatus } from '@/stores/notes';

export function WriteFailureBanner() {
  const { t } = useTranslation();
  const hasWriteFailure = useNotesStatus((status) => status.hasWriteFailure);
  if (!hasWriteFailure) return null;
  return (
    <Banner
      kind="error"
      message={t('notes.storage.writeFailed')}
      action={{ label: t('common.retry'), onPress: () => void flushNotes() }}
    />
  );
}

export function LoadFailureBanner() {
  const { t } = useTranslation();
  const { storage } = useServices();
  const failureCount = useNotesStatus((status) => status.loadFailures.size);
  const failedReadCount = useNotesStatus(countFailedReads);
  const [isDismissed, setIsDismissed] = useState(false);

  if (failedReadCount > 0) {
    return (
      <Banner
        kind="error"
        message={t('notes.storage.partialRead', { count: failureCount })}
        action={{ label: t('common.retry'), onPress: () => void hydrateNotes(storage) }}
      />
    );
  }
  if (failureCount === 0 || isDismissed) return null;
  return (
    <Banner
      kind="error"
      message={t('notes.storage.unreadable', { count: failureCount })}
      action={{ label: t('common.ok'), onPress: () => setIsDismissed(true) }}
    />
  );
}
