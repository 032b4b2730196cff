export const LANGUAGES = ['ar', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

export type TextDirection = 'rtl' | 'ltr';

/** Keeps a sign to the left of its digits on Android, which ignores the `writingDirection` style. */
export const LEFT_TO_RIGHT_MARK = '\u200E';

export function getTextDirection(language: Language): TextDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}
