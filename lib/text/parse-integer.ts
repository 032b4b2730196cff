import { normalizeCharacters } from './normalize-characters';

/** An optional sign, then plain digits or digits in groups of three ("1,000", "1 000", "1٬000"). */
const INTEGER_PATTERN = /^[+-]?(\d+|\d{1,3}([, \u066c\u060c]\d{3})+)$/;

/**
 * Parses `text` written in Western, Arabic-Indic or Persian digits.
 * Returns null unless it is an integer from `min` to `max` inclusive.
 */
export function parseInteger(text: string, { min, max }: { min: number; max: number }): number | null {
  const normalizedText = normalizeCharacters(text).trim();
  if (!INTEGER_PATTERN.test(normalizedText)) return null;

  const value = Number(normalizedText.replace(/[^\d-]/g, ''));
  return value >= min && value <= max ? value : null;
}
