import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/common/AppButton';
import { ActionBar } from '@/components/ui/ActionBar';
import type { EntryExport } from '@/domain/datedEntry';
import { getICalendarFileName, serializeICalendar } from '@/domain/iCalendar';
import { useServices } from '@/services/Services';
import { showMessage } from '@/stores/snackbar';

import { AddToCalendarSheet } from './AddToCalendarSheet';
import { useWidthClass } from './useWidthClass';

interface ExportBarProps {
  /** Names the exported list, such as "Holidays 2027 · Germany". */
  listName: string;
  year: number;
  /** The buttons are disabled without it. */
  entryExport?: EntryExport;
}

export function ExportBar({ listName, year, entryExport }: ExportBarProps) {
  const { t } = useTranslation();
  const { mailer } = useServices();
  const isFocused = useIsFocused();
  const widthClass = useWidthClass();
  const isCompact = widthClass === 'compact';
  // A snapshot, so that a refresh of the list does not change a run that has started.
  const [sheetExport, setSheetExport] = useState<EntryExport>();

  function sendFile() {
    if (!entryExport) return;
    const attachment = {
      fileName: getICalendarFileName(entryExport.descriptor, year),
      content: serializeICalendar(entryExport, Date.now()),
      mimeType: 'text/calendar',
      uti: 'com.apple.ical.ics',
    };
    mailer
      .composeMail({ subject: listName, body: t('datedEntries.mailBody'), attachment })
      .catch(() => showMessage(t('datedEntries.sendFailed')));
  }

  return (
    <ActionBar>
      <AppButton
        icon={widthClass === 'narrow' ? undefined : 'calendar-plus'}
        label={t('datedEntries.addButton')}
        isIconOnly={isCompact}
        isFlexible={!isCompact}
        isDisabled={!entryExport}
        onPress={() => setSheetExport(entryExport)}
        testID="add-to-calendar-button"
      />
      <AppButton
        icon={widthClass === 'regular' ? 'email-outline' : undefined}
        label={t('datedEntries.sendButton')}
        variant="filled"
        isFlexible
        isDisabled={!entryExport}
        onPress={sendFile}
        // Three tabs have this button, and inactive tabs stay mounted.
        testID={isFocused ? 'send-ical-button' : undefined}
      />
      {sheetExport && (
        <AddToCalendarSheet
          listName={listName}
          entryExport={sheetExport}
          onClose={() => setSheetExport(undefined)}
        />
      )}
    </ActionBar>
  );
}
