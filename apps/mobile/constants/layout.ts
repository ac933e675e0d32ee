export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { badge: 4, placeholder: 6, card: 8, panel: 12, sheet: 20, round: 999 } as const;

/** Milliseconds. */
export const MOTION = { underline: 150, fade: 200, expand: 300, shimmer: 1200 } as const;

export const PRESSED_OPACITY = { button: 0.7, card: 0.85 } as const;

export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 56;
/** Without the home bar's inset. */
export const TAB_BAR_HEIGHT = 64;
/** On a wide window the app stays a centred column of this width. */
export const COLUMN_WIDTH = 480;
