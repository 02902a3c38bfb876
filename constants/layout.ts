export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Content is a centred column of this width on a tablet. */
export const COLUMN_MAX_WIDTH = 680;
export const WIDE_COLUMN_MAX_WIDTH = 1120;
export const TABLET_MIN_WIDTH = 768;

export const MOTION_DURATION_MS = 200;
