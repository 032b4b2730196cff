import verses from '@/data/generated/quran-verses.json';
import { readReferenceJson } from '@/tests/support/read-reference';

const BASMALAH_KEY = '1:1';

const referenceTexts = new Map(
  readReferenceJson('quran-hafs-reference.json').map(({ surah, ayah, text }) => [`${surah}:${ayah}`, text]),
);

// The reference has no basmalah; tests/data/quran-verses.test.ts compares it with the package.
test.each(Object.entries(verses).filter(([key]) => key !== BASMALAH_KEY))(
  'verse %s equals the King Fahd Complex text in every code point',
  (key, text) => {
    expect(text).toBe(referenceTexts.get(key));
  },
);
