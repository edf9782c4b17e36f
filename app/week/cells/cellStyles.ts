import { StyleSheet } from 'react-native';

import type { WeekLayout } from '@/app/week/weekLayout';
import { applyOpacity, getTextStyle, type Theme } from '@/components/theme/theme';
import { BORDER_RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';

const DOT_SIZE = 8;

/** The styles include the layout's sizes, so that no row has to merge an inline style into them. */
export function createCellStyles(
  theme: Theme,
  { isLandscape, cellPadding, fontScale, rowHeight }: WeekLayout,
) {
  const { fontFamily, fontSize } = getTextStyle('detail', fontScale);
  const line = { lineHeight: rowHeight };
  const title = {
    ...line,
    fontFamily,
    fontSize,
    flexShrink: 1,
    minWidth: 0,
    textAlign: 'left',
  } as const;
  const dayLabel = {
    ...getTextStyle('label', fontScale),
    fontFamily: FONT_FAMILIES.semibold,
    flexShrink: 0,
    paddingHorizontal: SPACING.tiny,
    paddingTop: 2,
  };
  const dotSize = Math.round(DOT_SIZE * Math.sqrt(fontScale));
  const ruleInset = cellPadding + SPACING.tiny;
  return StyleSheet.create({
    cell: {
      width: isLandscape ? '100%' : '50%',
      height: isLandscape ? '25%' : '50%',
      paddingHorizontal: cellPadding,
      overflow: 'hidden',
      borderColor: theme.strongTint,
    },
    rightBorder: { borderRightWidth: 1 },
    bottomBorder: { borderBottomWidth: 1 },
    today: { backgroundColor: theme.tint },
    pressed: { backgroundColor: theme.strongTint },
    rules: {
      position: 'absolute',
      left: ruleInset,
      right: ruleInset,
      height: rowHeight + 1,
      borderTopWidth: 1,
      borderColor: theme.tint,
    },
    dayLabel: { ...dayLabel, color: theme.text },
    accentDayLabel: { ...dayLabel, color: theme.accent },
    todayLabel: {
      ...dayLabel,
      color: theme.surface,
      overflow: 'hidden',
      borderRadius: BORDER_RADIUS,
      backgroundColor: theme.text,
      paddingHorizontal: SPACING.small,
    },
    schoolHoliday: {
      ...getTextStyle('caption', fontScale),
      color: theme.textSecondary,
      flexShrink: 1,
    },
    summaryHeading: {
      ...getTextStyle('detail', fontScale),
      fontFamily: FONT_FAMILIES.medium,
      color: theme.textSecondary,
    },
    columns: { flexDirection: 'row', gap: SPACING.medium },
    column: { flex: 1 },
    row: { flexDirection: 'row', gap: SPACING.tiny * fontScale, paddingHorizontal: SPACING.tiny },
    rowBackground: {
      position: 'absolute',
      left: 0,
      right: 0,
      top: 1,
      bottom: 2,
      borderRadius: BORDER_RADIUS,
    },
    highlight: {
      borderWidth: 1.5,
      borderColor: theme.accent,
      backgroundColor: applyOpacity(theme.accent, 0.1),
    },
    dot: {
      width: dotSize,
      height: dotSize,
      borderRadius: dotSize / 2,
      marginTop: (rowHeight - dotSize) / 2,
    },
    icon: line,
    title: { ...title, color: theme.text },
    accentTitle: { ...title, color: theme.accent },
    overflowTitle: { ...title, color: theme.textSecondary, fontFamily: FONT_FAMILIES.semibold },
    affix: {
      ...line,
      fontFamily,
      fontSize: fontSize - fontScale,
      color: theme.textSecondary,
      flexShrink: 0,
    },
  });
}

export type CellStyles = ReturnType<typeof createCellStyles>;

/** The size, padding and inner borders of the cell at `cellIndex`, from 0 to 7. */
export function getCellFrameStyle(
  styles: CellStyles,
  { isLandscape }: WeekLayout,
  cellIndex: number,
) {
  const indexOnPage = cellIndex % 4;
  return [
    styles.cell,
    !isLandscape && indexOnPage % 2 === 0 && styles.rightBorder,
    indexOnPage < (isLandscape ? 3 : 2) && styles.bottomBorder,
  ];
}
