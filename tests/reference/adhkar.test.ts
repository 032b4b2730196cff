import { getAdhkarItems, getAdhkarSourceLabel } from '@/lib/adhkar/adhkar-items';
import { ADHKAR_WINDOWS } from '@/lib/adhkar/adhkar-window';
import { getArabicParagraphs } from '@/lib/content/recitation';
import { readReferenceJson } from '@/tests/support/read-reference';

const records = readReferenceJson('adhkar-reference.json');

const AYAH_MARKER = /\u00A0[٠-٩]+/g;
const PUNCTUATION = /[،:.]/g;
// The reference is inconsistent about the sukun on the lam of the article.
const ARTICLE_WITH_SUKUN = /(ال)\u0652/g;

function normalizeHadithText(text) {
  return text.normalize('NFC').replace(PUNCTUATION, '').replace(ARTICLE_WITH_SUKUN, '$1');
}

function listNumbers(text) {
  return text.match(/\d+/g);
}

describe.each(ADHKAR_WINDOWS)('%s', (window) => {
  const windowRecords = records.filter((record) => [window, 'both'].includes(record.window));
  const findItem = (id) => getAdhkarItems(window).find((item) => item.id === id);

  test('has the reference items and counts, in order', () => {
    const summarize = ({ id, repeat }) => ({ id, repeat });

    expect(getAdhkarItems(window).map(summarize)).toEqual(windowRecords.map(summarize));
  });

  test.each(windowRecords.filter(({ script }) => script === 'uthmani'))(
    '$id equals the Mushaf text exactly',
    ({ id, textAr }) => {
      expect(getArabicParagraphs(findItem(id)).at(-1).text.replace(AYAH_MARKER, '')).toBe(textAr);
    },
  );

  test.each(windowRecords.filter(({ script }) => script === 'standard'))(
    '$id has every letter and diacritic of the reference',
    ({ id, textAr }) => {
      expect(normalizeHadithText(findItem(id).textAr)).toBe(normalizeHadithText(textAr));
    },
  );

  test.each(windowRecords)('$id cites the hadith numbers of the reference', ({ id, reference }) => {
    const hadithSourceIds = findItem(id).sourceIds.filter((sourceId) => !sourceId.startsWith('quran'));

    expect(listNumbers(getAdhkarSourceLabel(hadithSourceIds, 'ar'))).toEqual(listNumbers(reference));
    expect(listNumbers(getAdhkarSourceLabel(hadithSourceIds, 'en'))).toEqual(listNumbers(reference));
  });
});
