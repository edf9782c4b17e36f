import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, type ButtonAction } from '@/components/common/AppButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/components/useFormatters';
import { findNextEntryIndex, type DatedEntry, type ExportDescriptor } from '@/domain/datedEntry';
import { countDaysBetween } from '@/domain/localDate';
import { useToday } from '@/stores/clock';

import { DatedEntryList, type DatedEntryListProps } from './DatedEntryList';
import { ExportBar } from './ExportBar';
import { useWidthClass } from './useWidthClass';
import { YearStepper } from './YearStepper';

interface DatedEntryScreenProps<Entry> extends DatedEntryListProps<Entry> {
  title: string;
  onChangeYear: (year: number) => void;
  /** `label` is the name of the selected region, or the request to select one. */
  regionButton?: Pick<ButtonAction, 'label' | 'onPress'>;
  /** A `StateView` that replaces `notice`, the list and `attribution`. `entries` is then empty. */
  stateView?: ReactNode;
  /** The export buttons are disabled without it, or while `entries` is empty. */
  exportDescriptor?: ExportDescriptor;
  testID?: string;
}

/** One year of dated entries, with a year stepper, a region button and the export actions. */
export function DatedEntryScreen<Entry extends DatedEntry>({
  title,
  onChangeYear,
  regionButton,
  stateView,
  exportDescriptor: descriptor,
  testID,
  ...listProps
}: DatedEntryScreenProps<Entry>) {
  const { t } = useTranslation();
  const { language, formatDate, formatCountdown } = useFormatters();
  const widthClass = useWidthClass();
  const isCompact = widthClass === 'compact';
  const today = useToday();
  const { year, entries } = listProps;
  const nextIndex = findNextEntryIndex(entries, year, today);

  function getSubtitle(): string | undefined {
    if (entries.length === 0) return undefined;
    const nextEntry = entries[nextIndex];
    if (!nextEntry) return t('datedEntries.entryCount', { count: entries.length, year });
    const { startDate, endDate, names } = nextEntry;
    const name = names[language];
    if (startDate <= today && endDate > startDate) {
      return t('datedEntries.running', { name, end: formatDate(endDate, 'short') });
    }
    const countdown = formatCountdown(countDaysBetween(today, startDate));
    return t('datedEntries.next', { name, countdown });
  }

  const footer = (
    <>
      <ActionBar>
        <YearStepper
          year={year}
          onChangeYear={onChangeYear}
          isFlexible={!regionButton || isCompact}
        />
        {regionButton && (
          <AppButton
            {...regionButton}
            icon={widthClass === 'narrow' ? undefined : 'map-marker-outline'}
            isIconOnly={isCompact}
            isFlexible={!isCompact}
            testID="region-button"
          />
        )}
      </ActionBar>
      <ExportBar
        listName={[`${title} ${year}`, regionButton?.label].filter(Boolean).join(' · ')}
        year={year}
        entryExport={
          descriptor && entries.length > 0 ? { entries, descriptor, language } : undefined
        }
      />
    </>
  );

  return (
    <Screen title={title} subtitle={getSubtitle()} footer={footer} testID={testID}>
      {stateView || (
        <DatedEntryList
          key={`${year}:${descriptor?.regionCode}`}
          nextIndex={nextIndex}
          {...listProps}
        />
      )}
    </Screen>
  );
}
