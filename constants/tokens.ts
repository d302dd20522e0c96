export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const ICON_SIZES = { xs: 12, sm: 16, md: 20, lg: 24, xl: 34 } as const;

export const TOUCH_TARGET = 44;

export const MAX_CONTENT_WIDTH = 640;

/** Windows shorter than this use tighter layouts. */
export const COMPACT_HEIGHT = 720;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export const MOTION_MS = { press: 90, entry: 200 } as const;
