import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { GLYPH_OVERFLOW_EM } from '@/components/recitation/glyph-overflow';
import { TEXT_VARIANTS } from '@/constants/typography';
import { ADHKAR_WINDOWS } from '@/lib/adhkar/adhkar-window';
import { getAdhkarItems } from '@/lib/adhkar/adhkar-items';
import { getArabicParagraphs } from '@/lib/content/recitation';
import { getStageContent } from '@/lib/content/umrah-content';
import { STAGES } from '@/lib/umrah/stage';
import { ar } from '@/locales/ar';
import { en } from '@/locales/en';

const QURAN_FONT_PATH = 'assets/fonts/uthmanic-hafs-v22.ttf';
const HADITH_FONT_PATH =
  require.resolve('@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf');

/** Line breaks and direction marks, which need no glyph. */
const CONTROL_CHARACTERS = /[\p{Cc}\p{Cf}]/gu;

const SEARCH_ONLY_KEYS = ['aliases', 'keywords'];

const paragraphs = [
  ...STAGES.flatMap((stage) => getStageContent(stage).supplications),
  ...ADHKAR_WINDOWS.flatMap((window) => getAdhkarItems(window)),
].flatMap(getArabicParagraphs);

const dataValues = readdirSync('data', { recursive: true })
  .filter((filePath) => filePath.endsWith('.json') && !filePath.endsWith('quran-verses.json'))
  .map((filePath) => JSON.parse(readFileSync(path.join('data', filePath), 'utf8')));

/** Returns a `[key, text]` pair for every displayed string nested in `value`. */
function listStringEntries(value, key = '') {
  if (SEARCH_ONLY_KEYS.includes(key)) return [];
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value ?? {}).flatMap(([childKey, child]) => listStringEntries(child, childKey));
}

function listParagraphTexts(expectedScript) {
  return [...new Set(paragraphs.filter(({ script }) => script === expectedScript).map(({ text }) => text))];
}

function inspectFont(fontPath, shapedTexts = []) {
  const input = JSON.stringify({ fontPath, shapedTexts });
  return JSON.parse(execFileSync(process.execPath, [path.join(__dirname, 'inspect-font.mjs')], { input }));
}

function listMissingCharacters(fontPath, texts) {
  const { codePoints } = inspectFont(fontPath);
  const characters = new Set(texts.join('').replace(CONTROL_CHARACTERS, ''));
  return [...characters].filter((character) => !codePoints.includes(character.codePointAt(0)));
}

test('the Quran font is unmodified, as its licence requires', () => {
  expect(createHash('sha256').update(readFileSync(QURAN_FONT_PATH)).digest('hex')).toBe(
    'aa68bffce289b4c0ebac68e90502eb69e42356abcd1603cb2b8e99c2c723f145',
  );
});

test('the Quran font has every glyph of the Quran passages', () => {
  expect(listMissingCharacters(QURAN_FONT_PATH, listParagraphTexts('uthmani'))).toEqual([]);
});

test('Scheherazade New has every glyph of the supplications, adhkar and tasbih phrases', () => {
  const dataTexts = listStringEntries(dataValues).flatMap(([key, text]) => (key === 'textAr' ? text : []));

  expect(listMissingCharacters(HADITH_FONT_PATH, [...listParagraphTexts('standard'), ...dataTexts])).toEqual(
    [],
  );
});

test.each(['400Regular', '500Medium', '700Bold'])(
  'Rubik %s has every glyph of the interface strings and the other bundled data',
  (weight) => {
    const fontPath = require.resolve(`@expo-google-fonts/rubik/${weight}/Rubik_${weight}.ttf`);
    const texts = listStringEntries([ar, en, dataValues]).flatMap(([key, text]) =>
      key === 'textAr' ? [] : text,
    );

    expect(listMissingCharacters(fontPath, texts)).toEqual([]);
  },
);

test.each([
  ['uthmani', QURAN_FONT_PATH, TEXT_VARIANTS.quran],
  ['standard', HADITH_FONT_PATH, TEXT_VARIANTS.hadith],
])('no %s diacritic reaches beyond the padding of its text', (script, fontPath, { lineHeightRatio }) => {
  const { ascent, descent, inkBounds } = inspectFont(fontPath, listParagraphTexts(script));
  const leading = lineHeightRatio - (ascent - descent);
  // Android splits a negative leading between both edges; iOS takes all of it from the top.
  const topLimit = ascent + Math.min(leading, leading / 2) + GLYPH_OVERFLOW_EM;
  const bottomLimit = descent - leading / 2 - GLYPH_OVERFLOW_EM;

  expect(inkBounds.filter(({ top, bottom }) => top > topLimit || bottom < bottomLimit)).toEqual([]);
});
