import fc from 'fast-check';

import { createRulingIndex } from '@/lib/content/create-ruling-index';
import { getRulings } from '@/lib/content/prohibitions';

const rulings = getRulings();
const index = createRulingIndex(rulings);

function searchIds(query) {
  return index.search(query).map(({ id }) => id);
}

test.each([
  ['الطيب', 'perfume'],
  ['عطر', 'perfume'],
  ['perfume', 'perfume'],
  [' PERFUMES ', 'perfume'],
  ['perfum', 'perfume'],
  ['اظفار', 'nails'],
  ['الأَظْفَار', 'nails'],
  ['اظافر', 'nails'],
  ['umbrella', 'shade'],
  ['umbrela', 'shade'],
  ['شمسيه', 'shade'],
  ['soap', 'soap'],
  ['صابون', 'soap'],
  ['hat', 'head-covering'],
  ['underwear', 'fitted-clothes'],
  ['نظاره', 'accessories'],
  ['كمامه', 'face-mask'],
  ['scented deodorant', 'toiletries'],
  ['محظورات الإحرام للنساء', 'niqab'],
  ['نسيت', 'forgetting'],
  ['كفاره', 'fidyah'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each([
  ['Can I use an umbrella?', 'umbrella'],
  ['is soap allowed in ihram', 'soap'],
  ['هل يجوز لبس الساعة للمحرم؟', 'الساعة'],
  ['ما حكم العطر', 'العطر'],
])('the question "%s" finds what "%s" finds', (question, subject) => {
  expect(searchIds(question)).toEqual(searchIds(subject));
});

test('a stop word alone is searched as the start of a word', () => {
  expect(searchIds('per')[0]).toBe('perfume');
  expect(searchIds('in')).toContain('intimacy');
});

test.each(['socks', 'جوارب'])(
  '"%s" finds the prohibition for men, then the permission for women',
  (query) => {
    expect(searchIds(query)).toEqual(['fitted-clothes', 'women-clothes']);
  },
);

test.each(['ar', 'en'])('every ruling is found by its title in %s', (language) => {
  const unfoundRulings = rulings.filter(({ id, title }) => !searchIds(title[language]).includes(id));

  expect(unfoundRulings).toEqual([]);
});

test('an unrelated word finds nothing', () => {
  expect(searchIds('pizza')).toEqual([]);
});

test('no query lists a ruling twice', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) => {
      expect(searchIds(query)).toEqual([...new Set(searchIds(query))]);
    }),
  );
});
