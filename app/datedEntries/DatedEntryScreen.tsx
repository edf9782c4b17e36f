import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppButton, type ButtonAction } from '@/components/common/AppButton';
import { useTheme } from '@/components/theme/theme';
import { ActionBar } from '@/components/ui/ActionBar';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/layout';
import { findNextEntryIndex, type DatedEntry, type ExportDescriptor } from '@/domain/datedEntry';
import { countDaysBetween } from '@/domain/localDate';
import { useToday } from '@/stores/clock';

import { DatedEntryRow } from './DatedEntryRow';
import { YearStepper } from './YearStepper';

/** The window width, divided by the font scale, below which secondary buttons show only icons. */
const MIN_LABELLED_WIDTH = 280;

interface DatedEntryScreenProps<Entry> {
  title: string;
  year: number;
  onChangeYear: (year: number) => void;
  /** `label` is the name of the selected region, or the request to select one. */
  regionButton?: Pick<ButtonAction, 'label' | 'onPress'>;
  /** The entries that overlap `year`, sorted by `startDate`. Empty while `stateView` is set. */
  entries: readonly Entry[];
  renderGlyph?: (entry: Entry) => ReactNode;
  /** A `Banner` above the list. */
  notice?: ReactNode;
  /** The credit for the data, after the last entry. */
  attribution?: ReactNode;
  /** A `StateView` that replaces `notice`, the list and `attribution`. */
  stateView?: ReactNode;
  /** The export buttons are disabled without it, or while `entries` is empty. */
  exportDescriptor?: ExportDescriptor;
  testID?: string;
}

/** One year of dated entries, with a year stepper, a region button and the export actions. */
export function DatedEntryScreen<Entry extends DatedEntry>({
  title,
  year,
  onChangeYear,
  regionButton,
  entries,
  renderGlyph,
  notice,
  attribution,
  stateView,
  exportDescriptor,
  testID,
}: DatedEntryScreenProps<Entry>) {
  const { t } = useTranslation();
  const { language, formatDate, formatCountdown } = useFormatters();
  const { fontScale } = useTheme();
  const isCompact = useWindowDimensions().width / fontScale < MIN_LABELLED_WIDTH;
  const today = useToday();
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
    <ActionBar>
      <YearStepper
        year={year}
        onChangeYear={onChangeYear}
        isFlexible={!regionButton || isCompact}
      />
      {regionButton && (
        <AppButton
          {...regionButton}
          icon="map-marker-outline"
          isIconOnly={isCompact}
          isFlexible={!isCompact}
          testID="region-button"
        />
      )}
    </ActionBar>
  );

  return (
    <Screen title={title} subtitle={getSubtitle()} footer={footer} testID={testID}>
      {stateView || (
        <>
          {notice}
          <RowList
            key={`${year}:${exportDescriptor?.regionCode}`}
            data={entries}
            initialScrollIndex={nextIndex > 0 ? nextIndex : undefined}
            renderItem={({ item: entry, index }) => (
              <DatedEntryRow
                entry={entry}
                isNext={index === nextIndex}
                glyph={renderGlyph?.(entry)}
              />
            )}
            ListFooterComponent={
              attribution ? <View style={styles.attribution}>{attribution}</View> : null
            }
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  attribution: { paddingHorizontal: SPACING.tiny, paddingTop: SPACING.medium },
});
