import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

// Read by file path, because Node rejects the trailing-slash mappings in the package's `exports`.
const INPUT_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/@ghoran/text/json/quran-text-hafs.json');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'data/generated/quran-verses.json');

/** The input is a flat array of the 6,236 verses; `startIndex` is the index of the surah's first verse. */
const SURAHS = [
  { surah: 1, startIndex: 0, ayahs: [1] },
  { surah: 2, startIndex: 7, ayahs: [125, 158, 201, 255] },
  { surah: 109, startIndex: 6207, ayahs: [1, 2, 3, 4, 5, 6] },
  { surah: 112, startIndex: 6221, ayahs: [1, 2, 3, 4] },
  { surah: 113, startIndex: 6225, ayahs: [1, 2, 3, 4, 5] },
  { surah: 114, startIndex: 6230, ayahs: [1, 2, 3, 4, 5, 6] },
];

const allVerses: string[] = JSON.parse(readFileSync(INPUT_PATH, 'utf8'));

// No Unicode normalisation: NFC reorders the marks and composes U+0622, which the Quran font lacks.
const verseEntries = SURAHS.flatMap(({ surah, startIndex, ayahs }) =>
  ayahs.map((ayah) => [`${surah}:${ayah}`, allVerses[startIndex + ayah - 1]]),
);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(verseEntries), null, 2)}\n`);
