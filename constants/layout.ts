export const BORDER_RADIUS = 5;
export const TOUCH_TARGET_SIZE = 44;
/** The width of lists and forms in a wide window. */
export const MAX_CONTENT_WIDTH = 720;

export const SPACING = { tiny: 4, small: 6, medium: 8, large: 12, huge: 20 } as const;
