import * as v from 'valibot';

import verses from '@/data/generated/quran-verses.json';

export const quranPassageSchema = v.object({
  surah: v.number(),
  firstAyah: v.number(),
  lastAyah: v.number(),
  /** Selects part of `firstAyah`, by 1-based inclusive word positions. */
  excerpt: v.optional(v.object({ firstWord: v.number(), lastWord: v.number() })),
});

export type QuranPassage = v.InferOutput<typeof quranPassageSchema>;

const VERSES_BY_KEY: Record<string, string> = verses;
const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const LEADING_HIZB_MARK = /^\u06DE\u00A0/;
const TRAILING_PAUSE_MARK = /[\u06D6-\u06DB]$/;

export function getVerse(surah: number, ayah: number): string {
  const verse = VERSES_BY_KEY[`${surah}:${ayah}`];
  if (verse === undefined) {
    throw new RangeError(`Verse ${surah}:${ayah} is not bundled; add it to scripts/generate/quran-verses.ts`);
  }
  return verse;
}

/** The Quran font draws the ornament around the digits itself; U+06DD would add a second, empty one. */
function formatAyahMarker(ayah: number): string {
  return `\u00A0${String(ayah).replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)))}`;
}

/** Returns whole verses, each with its ayah marker, or the words of an excerpt without a marker. */
export function getPassageText({ surah, firstAyah, lastAyah, excerpt }: QuranPassage): string {
  if (excerpt) {
    const words = getVerse(surah, firstAyah).replace(LEADING_HIZB_MARK, '').split(' ');
    return words
      .slice(excerpt.firstWord - 1, excerpt.lastWord)
      .join(' ')
      .replace(TRAILING_PAUSE_MARK, '');
  }

  const ayahs = Array.from({ length: lastAyah - firstAyah + 1 }, (_, index) => firstAyah + index);
  return ayahs.map((ayah) => getVerse(surah, ayah) + formatAyahMarker(ayah)).join(' ');
}
