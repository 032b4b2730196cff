export const INTERFACE_FONTS = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  bold: 'Rubik-Bold',
} as const;

export const QURAN_FONT = 'UthmanicHafs';
export const HADITH_FONT = 'ScheherazadeNew';

export type FontWeight = keyof typeof INTERFACE_FONTS;

/** The factor of each step of the font size setting. */
export const FONT_MULTIPLIERS = { 1: 1, 2: 1.15, 3: 1.3 } as const;

/** Upper bound on the font size setting and the system's text size together. */
export const MAX_TEXT_SCALE = 2;

/** The bound for text in a control or notice, which can sit in a part of the screen that does not scroll. */
export const MAX_CONTROL_TEXT_SCALE = 1.5;

type TextVariantStyle = { fontFamily: string; fontSize: number; lineHeightRatio: number };

// Line heights leave room for a hamza or a diacritic; `ring` is for digits only.
export const TEXT_VARIANTS = {
  caption: { fontFamily: INTERFACE_FONTS.regular, fontSize: 13, lineHeightRatio: 1.55 },
  body: { fontFamily: INTERFACE_FONTS.regular, fontSize: 15, lineHeightRatio: 1.6 },
  label: { fontFamily: INTERFACE_FONTS.medium, fontSize: 17, lineHeightRatio: 1.5 },
  title: { fontFamily: INTERFACE_FONTS.bold, fontSize: 22, lineHeightRatio: 1.5 },
  headline: { fontFamily: INTERFACE_FONTS.bold, fontSize: 28, lineHeightRatio: 1.5 },
  display: { fontFamily: INTERFACE_FONTS.bold, fontSize: 44, lineHeightRatio: 1.3 },
  ring: { fontFamily: INTERFACE_FONTS.bold, fontSize: 104, lineHeightRatio: 1.15 },
  quran: { fontFamily: QURAN_FONT, fontSize: 25, lineHeightRatio: 2.1 },
  hadith: { fontFamily: HADITH_FONT, fontSize: 24, lineHeightRatio: 1.9 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
