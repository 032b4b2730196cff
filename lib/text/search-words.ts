import { normalizeSearchText } from './normalize-search-text';

/** The Arabic definite article as a separate word: "Al Khobar", "Ar-Rass", "El Oued". */
const ARTICLE_WORD = /^(ال|al|el|ad|adh|an|ar|as|ash|at|az)$/;

/** The article attached to a word, alone or after a conjunction or preposition. */
const ATTACHED_ARTICLE = /^([وفبك]?ال|لل)(?=..)/;

/** Romanisations disagree on doubled letters ("Makkah", "Makah"), so each pair counts as one letter. */
const DOUBLED_LATIN_LETTERS = /([a-z])\1/g;

const FINAL_VOWEL = /[اهي]$/;

/** Returns the normalised words of `text`, without separate articles unless nothing else remains. */
export function splitSearchWords(text: string): string[] {
  const words = normalizeSearchText(text).split(' ').filter(Boolean);
  const contentWords = words.filter((word) => !ARTICLE_WORD.test(word));
  return (contentWords.length > 0 ? contentWords : words).map((word) =>
    word.replace(DOUBLED_LATIN_LETTERS, '$1'),
  );
}

export function removeAttachedArticle(word: string): string {
  return word.replace(ATTACHED_ARTICLE, '');
}

/** Returns `word` as typed and without an attached article, Arabic or romanised ("alkhobar"). */
export function listQueryForms(word: string): string[] {
  return [...new Set([word, removeAttachedArticle(word).replace(/^[ae]l(?=...)/, '')])];
}

/** Tells whether two normalised words differ only in how they spell a final "a": "جدا" and "جده". */
export function differsInFinalVowel(word: string, otherWord: string): boolean {
  return (
    word.length === otherWord.length &&
    word.slice(0, -1) === otherWord.slice(0, -1) &&
    FINAL_VOWEL.test(word) &&
    FINAL_VOWEL.test(otherWord)
  );
}
