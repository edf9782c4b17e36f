/**
 * `RowList` props for a list that is filtered while the user types. It mounts a screen of rows in one
 * layout pass instead of two rows per pass, and few rows outside the viewport, because a keystroke
 * can replace every mounted row.
 */
export const FILTERED_LIST_PROPS = {
  overrideProps: { initialDrawBatchSize: 14 },
  drawDistance: 120,
};
