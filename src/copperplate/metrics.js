/** Glyph data is in font units, with the origin on the baseline and y pointing down. */
export const UNITS_PER_EM = 1000;

export const DEFAULT_FONT_SIZE = 48;

export const LINE_HEIGHT_EM = 80 / 48;
export const BASELINE_EM = 1.1;
export const PARAGRAPH_INDENT_EM = 0.8;
export const EXTRA_WORD_SPACING_EM = 0.06;

/** The size of fallback type, which shows the graphemes that have no traced glyph. */
export const FALLBACK_FONT_SIZE_EM = 0.56;
