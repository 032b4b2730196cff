import { countEdits } from '@/lib/text/count-edits';

test.each([
  ['no edit', 'riyadh', 0],
  ['an insertion', 'riadh', 1],
  ['a deletion', 'riyadhh', 1],
  ['a substitution', 'riyedh', 1],
  ['a transposition', 'ryiadh', 1],
  ['two edits', 'ryadg', 2],
  ['more edits than the maximum', 'rabat', Infinity],
])('counts %s', (_description, source, expectedEditCount) => {
  expect(countEdits(source, 'riyadh', 2)).toBe(expectedEditCount);
});
