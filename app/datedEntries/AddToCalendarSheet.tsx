import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { EntryExport } from '@/domain/datedEntry';
import { showMessage } from '@/stores/snackbar';

import { AdditionProgressView } from './AdditionProgressView';
import { AdditionReportView } from './AdditionReportView';
import { TargetCalendarForm } from './TargetCalendarForm';
import { useAddToCalendar } from './useAddToCalendar';

interface AddToCalendarSheetProps {
  listName: string;
  entryExport: EntryExport;
  onClose: () => void;
}

/** The steps of "Add to calendar": the choice of calendar, the progress and the report. */
export function AddToCalendarSheet({ listName, entryExport, onClose }: AddToCalendarSheetProps) {
  const { t } = useTranslation();
  const { progress, report, startAddition, startUndo } = useAddToCalendar(entryExport, () => {
    onClose();
    showMessage(t('datedEntries.add.undone'));
  });
  const entryCount = entryExport.entries.length;

  function renderStep() {
    if (progress) return <AdditionProgressView {...progress} />;
    if (report) {
      return (
        <AdditionReportView
          report={report}
          entryCount={entryCount}
          onRetry={() => startAddition(report.calendar)}
          onUndo={() => startUndo(report)}
          onClose={onClose}
        />
      );
    }
    return (
      <TargetCalendarForm
        listName={listName}
        entryCount={entryCount}
        onSubmit={startAddition}
        onCancel={onClose}
      />
    );
  }

  return (
    <Sheet
      title={t('datedEntries.add.title')}
      onDismiss={() => {
        // Closing during a write would lose the report and its Undo button.
        if (!progress) onClose();
      }}
      testID="add-to-calendar-sheet"
    >
      {renderStep()}
    </Sheet>
  );
}
