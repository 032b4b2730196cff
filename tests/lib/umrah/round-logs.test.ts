import * as v from 'valibot';

import { appendRound, isLastCountRapid, markLastRoundUndone, roundLogsSchema } from '@/lib/umrah/round-logs';

function createLogs(...timesMs) {
  return timesMs.reduce((logs, atMs, index) => appendRound(logs, { id: `log-${index}`, atMs }), []);
}

test.each([
  [50, true],
  [10_000, true],
  [10_001, false],
])('a round %i ms after the previous one: rapid is %s', (intervalMs, expected) => {
  expect(isLastCountRapid(createLogs(0, intervalMs))).toBe(expected);
});

test('the first round is never rapid', () => {
  expect(isLastCountRapid(createLogs(0))).toBe(false);
});

test('an undo clears the rapid state, even if the remaining rounds were rapid too', () => {
  expect(isLastCountRapid(markLastRoundUndone(createLogs(0, 100, 200)))).toBe(false);
});

test('a round counted again straight after an undo is compared with the last counted round', () => {
  const logs = appendRound(markLastRoundUndone(createLogs(0, 300_000)), { id: 'again', atMs: 302_000 });

  expect(isLastCountRapid(logs)).toBe(false);
});

test('a clock set back by an hour does not make a round rapid', () => {
  expect(isLastCountRapid(createLogs(3_600_000, 0))).toBe(false);
});

test('the schema rejects logs that count the same round twice', () => {
  const [log] = createLogs(0);

  expect(v.is(roundLogsSchema, [log, log])).toBe(false);
});

test.each(['0001-01-01T00:00:00Z', '9999-01-01T00:00:00Z', 'yesterday'])(
  'the schema rejects the time %s',
  (at) => {
    const [log] = createLogs(0);

    expect(v.is(roundLogsSchema, [{ ...log, at }])).toBe(false);
  },
);
