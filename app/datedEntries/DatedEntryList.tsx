import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { SPACING } from '@/constants/layout';
import type { DatedEntry } from '@/domain/datedEntry';

import { DatedEntryRow } from './DatedEntryRow';
import { useWidthClass } from './useWidthClass';

export interface DatedEntryListProps<Entry> {
  year: number;
  /** The entries that overlap `year`, sorted by `startDate`. */
  entries: readonly Entry[];
  renderGlyph?: (entry: Entry) => ReactNode;
  /** A `Banner` above the list. */
  notice?: ReactNode;
  /** The credit for the data, after the last entry. */
  attribution?: ReactNode;
}

/** Opens at `nextIndex`. A year has at most about 50 entries, so the list is not virtualized. */
export function DatedEntryList<Entry extends DatedEntry>({
  year,
  entries,
  nextIndex,
  renderGlyph,
  notice,
  attribution,
}: DatedEntryListProps<Entry> & { nextIndex: number }) {
  // Large text leaves room for neither a fixed notice nor the entry before the next one.
  const isCompact = useWidthClass() === 'compact';
  const initialIndex = isCompact ? nextIndex : nextIndex - 1;
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToInitialRow({ nativeEvent }: LayoutChangeEvent) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <>
      {!isCompact && notice}
      <ScrollColumn ref={scrollViewRef}>
        {isCompact && notice}
        {entries.map((entry, index) => (
          <View
            key={index}
            onLayout={index > 0 && index === initialIndex ? scrollToInitialRow : undefined}
          >
            <DatedEntryRow
              entry={entry}
              year={year}
              isNext={index === nextIndex}
              glyph={renderGlyph?.(entry)}
            />
          </View>
        ))}
        {!!attribution && <View style={styles.attribution}>{attribution}</View>}
      </ScrollColumn>
    </>
  );
}

const styles = StyleSheet.create({ attribution: { padding: SPACING.tiny } });
