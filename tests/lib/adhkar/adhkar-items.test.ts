import { getAdhkarItems, getAdhkarSourceLabel } from '@/lib/adhkar/adhkar-items';
import { getArabicParagraphs } from '@/lib/content/recitation';

const allItems = [...new Set([...getAdhkarItems('morning'), ...getAdhkarItems('evening')])];

function findItem(id) {
  return allItems.find((item) => item.id === id);
}

test('the morning has 25 items and the evening 23', () => {
  expect([getAdhkarItems('morning').length, getAdhkarItems('evening').length]).toEqual([25, 23]);
});

test('item ids, which key the stored counts, are unique', () => {
  expect(new Set(allItems.map(({ id }) => id)).size).toBe(allItems.length);
});

test('every item has a source label in Arabic and in English', () => {
  for (const { sourceIds } of allItems) {
    expect(getAdhkarSourceLabel(sourceIds, 'ar')).toMatch(/^[^a-z]+$/i);
    expect(getAdhkarSourceLabel(sourceIds, 'en')).toMatch(/^[ -~]+$/);
  }
});

test('every transliteration keeps to the characters of the scheme', () => {
  expect(allItems.filter(({ transliteration }) => !/^[a-zāīū‘’ ,.:()-]+$/i.test(transliteration))).toEqual(
    [],
  );
});

test.each([
  ['morning', /^amsaynā|mā amsā|amsaytu|laylah|laylati|\bnight\b/i],
  ['evening', /^asbahnā|asbaha|asbahtu|yawm|\bday\b/i],
])('no English text that is particular to the %s has the wording of the other window', (window, pattern) => {
  const englishTexts = getAdhkarItems(window)
    .filter(({ id }) => id.endsWith(window))
    .flatMap(({ transliteration, meaning }) => [transliteration, meaning]);

  expect(englishTexts).toHaveLength(12);
  expect(englishTexts.filter((text) => pattern.test(text))).toEqual([]);
});

test.each([
  ['ayat-al-kursi', 'istiadhah', ['٢٥٥']],
  ['al-ikhlas', 'basmalah', [...'١٢٣٤']],
  ['al-falaq', 'basmalah', [...'١٢٣٤٥']],
  ['al-nas', 'basmalah', [...'١٢٣٤٥٦']],
])('%s opens with the %s and numbers its ayahs', (id, opening, ayahNumbers) => {
  const item = findItem(id);

  expect(item.opening).toBe(opening);
  expect(getArabicParagraphs(item)[1].text.match(/[٠-٩]+/g)).toEqual(ayahNumbers);
});

test('hasbiyallah is labelled as a statement of Abu al-Darda', () => {
  expect(findItem('hasbiyallah').caption).toEqual({
    ar: expect.stringContaining('أبي الدرداء'),
    en: expect.stringContaining('Abu al-Darda'),
  });
});
