export const ENTRANCE_DURATION_MS = 150;
export const PAGE_FLIP_DURATION_MS = 400;
export const UNDO_TIMEOUT_MS = 5_000;
export const MESSAGE_TIMEOUT_MS = 8_000;
