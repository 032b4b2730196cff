import presets from '@/data/adhkar/tasbih-phrases.json';
import type { Language } from '@/lib/text/language';
import { isBlank } from '@/lib/text/normalize-characters';

export interface PresetPhrase {
  textAr: string;
  transliteration: string;
  meaning: string;
}

export const PRESET_PHRASES = presets as [PresetPhrase, ...PresetPhrase[]];

export const MAX_PHRASE_LENGTH = 200;

export type PhraseParseResult = { phrase: string } | { error: 'empty' | 'tooLong' };

/** Returns undefined for a custom phrase. */
export function findPresetPhrase(phrase: string): PresetPhrase | undefined {
  return PRESET_PHRASES.find(({ textAr }) => textAr === phrase);
}

/** Collapses whitespace and otherwise keeps `text` as typed. */
export function parseCustomPhrase(text: string): PhraseParseResult {
  const phrase = text.trim().replace(/\s+/g, ' ');
  if (isBlank(phrase)) return { error: 'empty' };
  if ([...phrase].length > MAX_PHRASE_LENGTH) return { error: 'tooLong' };
  return { phrase };
}

/** Returns the form of `phrase` that a screen reader in `language` can pronounce. */
export function getSpokenPhrase(phrase: string, language: Language): string {
  return language === 'en' ? (findPresetPhrase(phrase)?.transliteration ?? phrase) : phrase;
}
