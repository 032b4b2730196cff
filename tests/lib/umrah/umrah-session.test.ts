import fc from 'fast-check';
import * as v from 'valibot';

import {
  abandonSession,
  addRound,
  countCompletedRounds,
  markStageDone,
  umrahSessionSchema,
  undoAllRounds,
  undoLastRound,
  unmarkStageDone,
} from '@/lib/umrah/umrah-session';
import { createCompletedSession, createSession } from '@/tests/support/create-umrah-session';

const NOW = '2027-01-15T09:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const TAP = { id: 'tap', atMs: NOW_MS };

describe('counting', () => {
  test('a round is logged with its number and time', () => {
    const session = addRound(createSession({ tawafRoundCount: 3 }), 'tawaf', TAP);

    expect(session.roundLogs.tawaf.at(-1)).toEqual({ id: 'tap', round: 4, at: NOW, undone: false });
  });

  test("a Tawaf round leaves Sa'i at 0", () => {
    expect(countCompletedRounds(addRound(createSession(), 'tawaf', TAP), 'sai')).toBe(0);
  });

  test('the seventh round marks the stage done', () => {
    expect(addRound(createSession({ tawafRoundCount: 6 }), 'tawaf', TAP).doneAt.tawaf).toBe(NOW);
  });

  test('an eighth round changes nothing', () => {
    const session = createSession({ tawafRoundCount: 7 });

    expect(addRound(session, 'tawaf', TAP)).toBe(session);
  });

  test('a round counted in a stage that was marked done reopens it', () => {
    const session = createSession({ tawafRoundCount: 3, doneStages: ['tawaf'] });

    expect(addRound(session, 'tawaf', TAP).doneAt.tawaf).toBeNull();
  });

  test('a completed session accepts no round', () => {
    const session = createSession({ tawafRoundCount: 3, doneStages: ['tahallul'] });

    expect(addRound(session, 'tawaf', TAP)).toBe(session);
  });
});

describe('undo and reset', () => {
  test('undo marks only the last counted log as undone', () => {
    const session = undoLastRound(createSession({ tawafRoundCount: 3 }), 'tawaf');

    expect(session.roundLogs.tawaf.map((log) => log.undone)).toEqual([false, false, true]);
  });

  test('undo from 7 reopens the stage', () => {
    expect(undoLastRound(createSession({ tawafRoundCount: 7 }), 'tawaf').doneAt.tawaf).toBeNull();
  });

  test('undo at 0 changes nothing', () => {
    const session = createSession();

    expect(undoLastRound(session, 'tawaf')).toBe(session);
  });

  test('reset keeps every log and marks it undone', () => {
    const session = undoAllRounds(createSession({ tawafRoundCount: 3 }), 'tawaf');

    expect(session.roundLogs.tawaf.map((log) => log.undone)).toEqual([true, true, true]);
  });

  test('any sequence of count, undo and reset gives a valid record with the count of a clamped integer', () => {
    const operations = {
      count: [(session) => addRound(session, 'sai', TAP), (count) => Math.min(7, count + 1)],
      undo: [(session) => undoLastRound(session, 'sai'), (count) => Math.max(0, count - 1)],
      reset: [(session) => undoAllRounds(session, 'sai'), () => 0],
    };
    const operationName = fc.constantFrom(...Array(8).fill('count'), 'undo', 'undo', 'reset');

    fc.assert(
      fc.property(fc.array(operationName, { maxLength: 40, size: 'max' }), (names) => {
        const session = names.reduce((current, name) => operations[name][0](current), createSession());
        const expectedCount = names.reduce((count, name) => operations[name][1](count), 0);

        expect(countCompletedRounds(session, 'sai')).toBe(expectedCount);
        expect(session.doneAt.sai !== null).toBe(expectedCount === 7);
        expect(v.is(umrahSessionSchema, session)).toBe(true);
      }),
    );
  });
});

describe('marking stages', () => {
  test('marking Tahallul done completes the session', () => {
    expect(markStageDone(createSession(), 'tahallul', NOW_MS)).toMatchObject({
      status: 'completed',
      endedAt: NOW,
    });
  });

  test('marking a done stage again keeps its time', () => {
    const session = createSession({ doneStages: ['ihram'] });

    expect(markStageDone(session, 'ihram', NOW_MS)).toBe(session);
  });

  test('unmarking a stage keeps its rounds', () => {
    const session = createSession({ tawafRoundCount: 4, doneStages: ['tawaf'] });

    expect(unmarkStageDone(session, 'tawaf')).toEqual(createSession({ tawafRoundCount: 4 }));
  });

  test('a stage with seven rounds cannot be unmarked', () => {
    const session = createSession({ tawafRoundCount: 7 });

    expect(unmarkStageDone(session, 'tawaf')).toBe(session);
  });

  test('unmarking Tahallul reopens the session with its counts', () => {
    expect(unmarkStageDone(createCompletedSession(), 'tahallul')).toEqual(
      createSession({ tawafRoundCount: 7, saiRoundCount: 7, doneStages: ['ihram'] }),
    );
  });

  test('the other stages of a completed session cannot be unmarked', () => {
    const session = createCompletedSession();

    expect(unmarkStageDone(session, 'ihram')).toBe(session);
  });
});

describe('abandoning', () => {
  test('an active session becomes abandoned', () => {
    expect(abandonSession(createSession(), NOW_MS)).toMatchObject({ status: 'abandoned', endedAt: NOW });
  });

  test('a completed session stays completed', () => {
    expect(abandonSession(createCompletedSession(), NOW_MS).status).toBe('completed');
  });
});
