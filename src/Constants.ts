export const LANGUAGES = ['en', 'ko'] as const;

export const SCRIPTS = ['hanja', 'hangul'] as const;

/** Korean charts run from the hour on the left to the year on the right. */
export const PILLAR_COLUMN_ORDER = ['hour', 'day', 'month', 'year'] as const;

/** Shown for every value that needs the birth hour when the hour is unknown. */
export const UNKNOWN_VALUE = '—';

/** Caps the system font scale in cells of fixed width, where larger text would be clipped. */
export const DENSE_MAX_FONT_SCALE = 1.2;

export const MAX_FONT_SCALE = 2;
