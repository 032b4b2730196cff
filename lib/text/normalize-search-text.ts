import { normalizeCharacters } from './normalize-characters';

/** Latin accents, Arabic vowel marks, combining hamza and madda, and Quranic annotation marks. */
const COMBINING_MARKS = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;

/** Standalone hamza, tatweel, and the apostrophes that transliterate hamza and ayn. */
const OPTIONAL_CHARACTERS = /[\u0621\u0640'`\u2018\u2019\u02bb\u02bc\u02be\u02bf]/g;

/** Letters that people type interchangeably, including the forms on Urdu and Persian keyboards. */
const BASE_LETTERS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ۃ: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
  پ: 'ب',
  چ: 'تش',
  گ: 'غ',
  ٹ: 'ت',
  ڈ: 'د',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  ß: 'ss',
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Spaces and ASCII, Arabic and general punctuation. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u00ab\u00bb\u060c\u061b\u061f\u06d4\u2010-\u2027]+/g;

/** Returns `text` as lowercase words, separated by single spaces, without diacritics or hamza. */
export function normalizeSearchText(text: string): string {
  return normalizeCharacters(text)
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(OPTIONAL_CHARACTERS, '')
    .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}
