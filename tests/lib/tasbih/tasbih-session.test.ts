import fc from 'fast-check';
import * as v from 'valibot';

import {
  createTasbihSession,
  decrementTasbihCount,
  hasReachedTarget,
  incrementTasbihCount,
  sortNewestFirst,
  tasbihSessionSchema,
} from '@/lib/tasbih/tasbih-session';

const CREATED_AT_MS = Date.parse('2027-01-15T06:00:00Z');
const LATER_MS = Date.parse('2027-01-16T09:30:00Z');

function createSession(overrides = {}) {
  return {
    ...createTasbihSession({ id: 'a', phrase: 'الحمد لله', target: 33 }, CREATED_AT_MS),
    ...overrides,
  };
}

test('counting continues past the target', () => {
  expect(incrementTasbihCount(createSession({ count: 33 }), LATER_MS).count).toBe(34);
});

test('the count stops at 99,999', () => {
  const session = incrementTasbihCount(createSession({ count: 99_998 }), LATER_MS);

  expect(incrementTasbihCount(session, LATER_MS).count).toBe(99_999);
});

test('undo at 0 changes nothing', () => {
  const session = createSession();

  expect(decrementTasbihCount(session, LATER_MS)).toBe(session);
});

test('the first count sets the start time', () => {
  expect(incrementTasbihCount(createSession(), LATER_MS).startedAt).toBe('2027-01-16T09:30:00.000Z');
});

test('a later count moves the update time and keeps the start time', () => {
  expect(incrementTasbihCount(createSession({ count: 5 }), LATER_MS)).toMatchObject({
    startedAt: '2027-01-15T06:00:00.000Z',
    updatedAt: '2027-01-16T09:30:00.000Z',
  });
});

test.each([
  [32, 33, false],
  [33, 33, true],
  [34, 33, true],
  [500, null, false],
])('count %d with target %s has reached the target: %s', (count, target, expected) => {
  expect(hasReachedTarget({ count, target })).toBe(expected);
});

test('any sequence of counts and undos leaves a session that the storage schema accepts', () => {
  const operations = fc.array(fc.constantFrom(incrementTasbihCount, decrementTasbihCount));

  fc.assert(
    fc.property(fc.constantFrom(0, 32, 99_997), operations, (count, sequence) => {
      const session = sequence.reduce((state, apply) => apply(state, LATER_MS), createSession({ count }));

      expect(v.is(tasbihSessionSchema, session)).toBe(true);
    }),
  );
});

test.each([{ count: -1 }, { count: 1.5 }, { count: 100_000 }, { target: 0 }, { updatedAt: 'yesterday' }])(
  'the storage schema rejects %j',
  (overrides) => {
    expect(v.is(tasbihSessionSchema, createSession(overrides))).toBe(false);
  },
);

test('sessions are sorted by their last count, newest first', () => {
  const sessions = ['2027-01-02', '2027-03-01', '2026-12-31'].map((date) =>
    createSession({ id: date, updatedAt: `${date}T00:00:00.000Z` }),
  );

  expect(sortNewestFirst(sessions).map(({ id }) => id)).toEqual(['2027-03-01', '2027-01-02', '2026-12-31']);
});
