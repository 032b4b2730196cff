/**
 * The distance, in em, by which a diacritic may reach beyond its line box. A phone clips text at the
 * bounds of its view, so recited text is padded by this much.
 */
export const GLYPH_OVERFLOW_EM = 0.2;
