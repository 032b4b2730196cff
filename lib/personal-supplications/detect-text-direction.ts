import type { TextDirection } from '@/lib/text/language';

// The capture group holds the Hebrew and Arabic blocks; the rest is Latin, Greek, Cyrillic and Asian scripts.
const FIRST_LETTER =
  /([\u05D0-\u05EA\u0620-\u064A\u0671-\u06D3\uFB50-\uFEFC])|[A-Za-z\u00C0-\u052F\u0900-\u1FFF\u3040-\uD7AF]/;

/** Returns the direction of the first letter of `text`, or `defaultDirection` if it has no letter. */
export function detectTextDirection(text: string, defaultDirection: TextDirection): TextDirection {
  const match = FIRST_LETTER.exec(text);
  if (!match) return defaultDirection;
  return match[1] ? 'rtl' : 'ltr';
}
