import { SPACING } from '@/constants/layout';

export interface Size {
  width: number;
  height: number;
}

export interface WeekLayout {
  /** Side-by-side pages with four rows each, or else stacked pages with a 2 × 2 grid each. */
  isLandscape: boolean;
  bookSize: Size;
  cellSize: Size;
  cellPadding: number;
  fontScale: number;
  headerHeight: number;
  rowHeight: number;
  rowCount: number;
  columnCount: number;
}

export const PAGE_BORDER_WIDTH = 1;
export const PAGE_RADIUS = 9;
const MIN_ROW_HEIGHT = 24;
/** Sizes at font scale 1. */
const ROW_TEXT_HEIGHT = 23;
const MIN_CELL_WIDTH = 140;
const HEADER_PADDING = 5;
/** Text grows with a cell that exceeds this size in both directions, up to `MAX_TEXT_ZOOM`. */
const ZOOM_BASE_CELL_SIZE = { width: 300, height: 190 };
const MAX_TEXT_ZOOM = 1.3;

/** Caps `systemFontScale` so that a cell holds its label, one event and "+N more". */
export function getWeekLayout(
  bookSize: Size,
  isLandscape: boolean,
  systemFontScale: number,
): WeekLayout {
  const cellSize = {
    width: (bookSize.width - 2 * PAGE_BORDER_WIDTH) / 2,
    height: (bookSize.height - 2 * PAGE_BORDER_WIDTH) / 4,
  };
  const maxFontScale = Math.min(
    cellSize.height / (3 * MIN_ROW_HEIGHT),
    cellSize.width / MIN_CELL_WIDTH,
  );
  const textZoom = Math.min(
    MAX_TEXT_ZOOM,
    cellSize.width / ZOOM_BASE_CELL_SIZE.width,
    cellSize.height / ZOOM_BASE_CELL_SIZE.height,
  );
  const fontScale = Math.min(systemFontScale * Math.max(1, textZoom), Math.max(1, maxFontScale));
  const minRowHeight = Math.max(MIN_ROW_HEIGHT, Math.floor(ROW_TEXT_HEIGHT * fontScale));
  // The header is one row, plus as much of its padding as the rows leave.
  const rowCount = Math.max(1, Math.floor(cellSize.height / minRowHeight) - 1);
  const spareHeight = Math.max(0, Math.floor(cellSize.height) - (rowCount + 1) * minRowHeight);
  const headerHeight = minRowHeight + Math.min(HEADER_PADDING, spareHeight);
  const rowAreaHeight = cellSize.height - headerHeight;
  return {
    isLandscape,
    bookSize,
    cellSize,
    cellPadding: isLandscape ? 16 : SPACING.tiny,
    fontScale,
    headerHeight,
    rowHeight: Math.max(minRowHeight, Math.floor(rowAreaHeight / rowCount)),
    rowCount,
    columnCount: isLandscape ? 2 : 1,
  };
}
