import { AUDIENCES, filterByAudience, shouldLabelAudience } from '@/lib/content/audience';

const ITEMS = AUDIENCES.map((audience) => ({ audience }));

test.each([
  ['man', ['everyone', 'men']],
  ['woman', ['everyone', 'women']],
  ['both', ['everyone', 'men', 'women']],
  [null, ['everyone', 'men', 'women']],
])('pilgrim %s sees the items for %j', (pilgrim, expectedAudiences) => {
  expect(filterByAudience(ITEMS, pilgrim).map(({ audience }) => audience)).toEqual(expectedAudiences);
});

test.each([
  ['men', 'both', true],
  ['women', null, true],
  ['men', 'man', false],
  ['everyone', 'both', false],
])('an item for %s, shown to pilgrim %s, is labelled: %s', (audience, pilgrim, expected) => {
  expect(shouldLabelAudience(audience, pilgrim)).toBe(expected);
});
