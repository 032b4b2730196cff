import fc from 'fast-check';

import { createSearchIndex } from '@/lib/text/create-search-index';

const ITEMS = [
  { id: 'soap', titles: ['Scented soap', 'الصابون'], description: 'Avoid it if it has perfume' },
  { id: 'perfume-oil', titles: ['Perfume oil'], description: 'الادّهان بالعود' },
  { id: 'perfume', titles: ['Perfume', 'الطِّيب'], description: 'On the body or clothes' },
  { id: 'nails', titles: ['Cutting nails', 'تقليم الأظفار'], description: '' },
  { id: 'sails', titles: ['Sails', 'أبوظبي'], description: '' },
];

const searchIndex = createSearchIndex(ITEMS, (item) => [item.titles, [item.description]]);

function searchIds(query) {
  return searchIndex.search(query).map((item) => item.id);
}

test.each(['', '   ', '-'])('the blank query %j returns all items in their order', (query) => {
  expect(searchIndex.search(query)).toEqual(ITEMS);
});

test('a whole title ranks above part of a title, and a title above a description', () => {
  expect(searchIds('perfume')).toEqual(['perfume', 'perfume-oil', 'soap']);
});

test('an unfinished word matches', () => {
  expect(searchIds('cutt')).toEqual(['nails']);
});

test('every word must match, in any order and any field', () => {
  expect(searchIds('clothes perfume')).toEqual(['perfume']);
});

test.each([
  ['طيب', 'perfume'],
  ['الطيب', 'perfume'],
  ['اظفار', 'nails'],
  ['التقليم', 'nails'],
  ['عود', 'perfume-oil'],
])('%s matches with or without the article', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test.each([
  ['ابو ظبي', 'sails'],
  ['scentedsoap', 'soap'],
])('%s matches whatever its spacing', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test('a typo matches when nothing matches literally', () => {
  expect(searchIds('sopa')).toEqual(['soap']);
});

test('a literal match excludes similar words', () => {
  expect(searchIds('nails')).toEqual(['nails']);
});

test('a word of three letters tolerates no typo', () => {
  expect(searchIds('oul')).toEqual([]);
});

test.each(['pizza', 'Москва', '🕋'])('the unrelated query %s returns nothing', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test('any text finds the item that it names', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(createSearchIndex([text], (item) => [[item]]).search(text)).toEqual([text]);
    }),
  );
});
