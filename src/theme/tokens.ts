export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { card: 8, sheet: 12, pill: 999 } as const;

export const DIGIT_FONT = 'JetBrainsMono-Bold';

/** The width of every character of the digit font, as a share of the font size. */
export const DIGIT_ADVANCE = 0.6;
