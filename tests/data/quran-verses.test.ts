import { readFileSync } from 'node:fs';

import verses from '@/data/generated/quran-verses.json';

const packageVerses = JSON.parse(readFileSync('node_modules/@ghoran/text/json/quran-text-hafs.json', 'utf8'));

test('no bundled verse was edited or normalised after generation', () => {
  expect(Object.values(verses).filter((text) => !packageVerses.includes(text))).toEqual([]);
});

test('the basmalah is the first verse of the Mushaf', () => {
  expect(verses['1:1']).toBe(packageVerses[0]);
});
