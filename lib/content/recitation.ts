import * as v from 'valibot';

import { getPassageText, getVerse, quranPassageSchema } from '@/lib/quran/quran-passage';

const commonEntries = {
  id: v.string(),
  /** In the scheme of docs/content.md. Excludes the opening. */
  transliteration: v.string(),
  /** Our own English meaning. Excludes the opening. */
  meaning: v.string(),
  /** Null when no count is prescribed. */
  repeat: v.nullable(v.number()),
  sourceIds: v.array(v.string()),
};

/** Extend it with `v.intersect([recitationSchema, v.object({ ... })])`. */
export const recitationSchema = v.union([
  v.object({ ...commonEntries, textAr: v.string() }),
  v.object({
    ...commonEntries,
    quran: quranPassageSchema,
    opening: v.optional(v.picklist(['basmalah', 'istiadhah'])),
  }),
]);

/** Words to be recited: hadith wording in `textAr`, or a reference to the generated Quran text in `quran`. */
export type Recitation = v.InferOutput<typeof recitationSchema>;

export interface ArabicParagraph {
  /** `uthmani` text needs the Quran font, and `standard` text must not be set in it. */
  script: 'uthmani' | 'standard';
  text: string;
}

const OPENINGS = {
  basmalah: {
    paragraph: { script: 'uthmani', text: getVerse(1, 1) },
    transliteration: 'Bismillāhir-Rahmānir-Rahīm.',
  },
  istiadhah: {
    paragraph: { script: 'standard', text: 'أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ' },
    transliteration: 'A‘ūdhu billāhi minash-shaytānir-rajīm.',
  },
} as const;

/** Returns the opening, if there is one, and then the text. */
export function getArabicParagraphs(recitation: Recitation): ArabicParagraph[] {
  if ('textAr' in recitation) {
    return [{ script: 'standard', text: recitation.textAr }];
  }
  const passage: ArabicParagraph = { script: 'uthmani', text: getPassageText(recitation.quran) };
  return recitation.opening ? [OPENINGS[recitation.opening].paragraph, passage] : [passage];
}

/** Returns the transliteration of everything that `getArabicParagraphs` returns, one paragraph a line. */
export function getTransliteration(recitation: Recitation): string {
  return 'quran' in recitation && recitation.opening
    ? `${OPENINGS[recitation.opening].transliteration}\n${recitation.transliteration}`
    : recitation.transliteration;
}
