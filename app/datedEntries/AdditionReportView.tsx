import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { useAnnouncement } from '@/components/useAnnouncement';
import { SPACING } from '@/constants/layout';

import type { AdditionReport } from './useAddToCalendar';

interface AdditionReportViewProps {
  report: AdditionReport;
  entryCount: number;
  onRetry: () => void;
  onUndo: () => void;
  onClose: () => void;
}

export function AdditionReportView({
  report: { outcome, calendar, createdEvents },
  entryCount,
  onRetry,
  onUndo,
  onClose,
}: AdditionReportViewProps) {
  const { t } = useTranslation();
  const createdCount = createdEvents.length;
  const isSuccess = outcome === 'added';

  function getMessage(): string {
    if (outcome === 'undoFailed') return t('datedEntries.add.undoFailed', { count: createdCount });
    const calendarTitle = calendar.title;
    const skippedCount = entryCount - createdCount;
    const sentences = [
      createdCount > 0
        ? t('datedEntries.add.added', { count: createdCount, calendarTitle })
        : t('datedEntries.add.noneAdded', { calendarTitle }),
      isSuccess && skippedCount > 0 && t('datedEntries.add.skipped', { count: skippedCount }),
      !isSuccess && t('datedEntries.add.addFailed'),
    ];
    return sentences.filter(Boolean).join(' ');
  }
  const message = getMessage();
  useAnnouncement(isSuccess ? message : undefined);

  return (
    <>
      <ScrollColumn tabIndex={0} contentContainerStyle={styles.message} testID="addition-report">
        {isSuccess ? <AppText>{message}</AppText> : <Banner kind="error" message={message} />}
      </ScrollColumn>
      {!isSuccess && (
        <AppButton
          label={t('common.retry')}
          variant="filled"
          onPress={outcome === 'undoFailed' ? onUndo : onRetry}
          testID="retry-button"
        />
      )}
      {outcome !== 'undoFailed' && createdCount > 0 && (
        <AppButton label={t('common.undo')} onPress={onUndo} testID="undo-button" />
      )}
      <AppButton
        label={t(isSuccess ? 'datedEntries.add.done' : 'common.close')}
        variant={isSuccess ? 'filled' : 'outlined'}
        onPress={onClose}
        testID="dismiss-button"
      />
    </>
  );
}

const styles = StyleSheet.create({ message: { paddingBottom: SPACING.medium } });
