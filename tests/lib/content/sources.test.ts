import { getRulings } from '@/lib/content/prohibitions';
import { getSituations } from '@/lib/content/situations';
import { getSourceLabel } from '@/lib/content/sources';
import { getStageContent } from '@/lib/content/umrah-content';
import { STAGES } from '@/lib/umrah/stage';

const ITEMS = [
  ...STAGES.flatMap((stage) => Object.values(getStageContent(stage)).flat()),
  ...getRulings(),
  ...getSituations(),
];

test.each([
  ['en', 'al-Bukhari 1549; Muslim 1184'],
  ['ar', 'البخاري 1549؛ مسلم 1184'],
])('labels in %s are joined with the semicolon of the language', (language, expectedLabel) => {
  expect(getSourceLabel(['bukhari-1549', 'muslim-1184'], language)).toBe(expectedLabel);
});

test('an unknown source raises an error that names it', () => {
  expect(() => getSourceLabel(['unknown-work'], 'en')).toThrow('unknown-work');
});

test('every item has a source label, except those that state no ruling', () => {
  const unsourcedItems = ITEMS.filter((item) => getSourceLabel(item.sourceIds, 'en') === '');

  expect(unsourcedItems).toEqual(getRulings().filter(({ group }) => group === 'unconfirmed'));
});
