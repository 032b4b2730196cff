import { getCountAction, getSituations } from '@/lib/content/situations';

function getSituation(situationId) {
  return getSituations().find(({ id }) => id === situationId);
}

test("the Sa'i counter lists the situations of Sa'i first", () => {
  const ids = getSituations('sai').map(({ id }) => id);

  expect(ids.slice(0, 4)).toEqual(['unsure-of-count', 'prayer-starts', 'wudu-lost-in-sai', 'rest-in-sai']);
});

test('a counter hides no situation', () => {
  expect(new Set(getSituations('tawaf'))).toEqual(new Set(getSituations()));
});

test.each([
  ['unsure-of-count', 'tawaf', 'undo-round'],
  ['unsure-of-count', 'sai', 'undo-round'],
  ['wudu-lost-in-tawaf', 'tawaf', 'restart-tawaf'],
  ['wudu-lost-in-tawaf', 'voluntary-tawaf', 'restart-tawaf'],
  ['rest-in-tawaf', 'tawaf', 'restart-tawaf'],
  ['wudu-lost-in-tawaf', 'sai', null],
  ['wudu-lost-in-sai', 'sai', null],
  ['rest-in-sai', 'sai', null],
  ['prayer-starts', 'tawaf', null],
])('%s at the %s counter offers %s', (situationId, counterId, expectedAction) => {
  expect(getCountAction(getSituation(situationId), counterId, 3)).toBe(expectedAction);
});

test('no action is offered at a count of 0', () => {
  const actions = getSituations().flatMap((situation) => getCountAction(situation, 'tawaf', 0) ?? []);

  expect(actions).toEqual([]);
});
