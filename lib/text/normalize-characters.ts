/** Zero-width characters and direction marks, which Arabic keyboards and pasted text insert. */
const FORMAT_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Arabic-Indic (U+0660) and Persian (U+06F0) digits: the low four bits of each are its value. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Decomposes `text` (NFKD), removes invisible format characters and converts its digits to 0-9. */
export function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .replace(FORMAT_CHARACTERS, '')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Tells whether `text` has only whitespace and format characters. `trim` alone keeps the latter. */
export function isBlank(text: string): boolean {
  return text.replace(FORMAT_CHARACTERS, '').trim() === '';
}
