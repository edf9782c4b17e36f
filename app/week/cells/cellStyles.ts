import type { WeekLayout } from '@/app/week/weekLayout';
import { createStylesHook, getTextStyle } from '@/components/theme/theme';
import { BORDER_RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';

/** Rows use `Text` with one complete style each, because a week mounts up to 200 of them. */
export const useCellStyles = createStylesHook((theme) => {
  const { fontFamily, fontSize } = getTextStyle('detail', theme.fontScale);
  const title = { fontFamily, fontSize, flexShrink: 1, textAlign: 'left' } as const;
  return {
    portraitCell: {
      width: '50%',
      height: '50%',
      overflow: 'hidden',
      borderColor: theme.strongTint,
    },
    landscapeCell: {
      width: '100%',
      height: '25%',
      overflow: 'hidden',
      borderColor: theme.strongTint,
    },
    rightBorder: { borderRightWidth: 1 },
    bottomBorder: { borderBottomWidth: 1 },
    row: {
      flexDirection: 'row',
      gap: SPACING.tiny,
      paddingHorizontal: SPACING.tiny,
      borderRadius: BORDER_RADIUS,
    },
    pressed: { backgroundColor: theme.strongTint },
    title: { ...title, color: theme.text },
    accentTitle: { ...title, color: theme.accent },
    overflowTitle: { ...title, color: theme.textSecondary, fontFamily: FONT_FAMILIES.semibold },
    affix: {
      fontFamily,
      fontSize: fontSize - theme.fontScale,
      color: theme.textSecondary,
      flexShrink: 0,
    },
  };
});

/** The size, padding and inner borders of the cell at `cellIndex`, from 0 to 7. */
export function getCellFrameStyle(
  styles: ReturnType<typeof useCellStyles>,
  layout: WeekLayout,
  cellIndex: number,
) {
  const indexOnPage = cellIndex % 4;
  const padding = { paddingHorizontal: layout.cellPadding };
  return layout.isLandscape
    ? [styles.landscapeCell, indexOnPage < 3 && styles.bottomBorder, padding]
    : [
        styles.portraitCell,
        indexOnPage % 2 === 0 && styles.rightBorder,
        indexOnPage < 2 && styles.bottomBorder,
        padding,
      ];
}
