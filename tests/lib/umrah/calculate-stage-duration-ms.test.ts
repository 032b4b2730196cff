import { calculateStageDurationMs } from '@/lib/umrah/calculate-stage-duration-ms';
import { STAGES } from '@/lib/umrah/stage';
import { addRound, markStageDone } from '@/lib/umrah/umrah-session';
import {
  createCompletedSession,
  createSession,
  SESSION_START_MS,
} from '@/tests/support/create-umrah-session';

function getInstantMs(minutesAfterStart) {
  return SESSION_START_MS + minutesAfterStart * 60_000;
}

function calculateMinutes(session, stage) {
  return calculateStageDurationMs(session, stage) / 60_000;
}

test('consecutive stages each last from the end of the previous one', () => {
  const session = createCompletedSession();

  expect(STAGES.map((stage) => calculateMinutes(session, stage))).toEqual([5, 35, 35, 5]);
});

test('the journey from the miqat is not part of Tawaf', () => {
  const session = [304, 308, 312, 316, 320, 324, 328].reduce(
    (current, minutes) => addRound(current, 'tawaf', { id: `${minutes}`, atMs: getInstantMs(minutes) }),
    createSession({ doneStages: ['ihram'] }),
  );

  expect(calculateMinutes(session, 'tawaf')).toBe(28);
});

test('a stage marked done without counting lasts from the end of the previous one', () => {
  const session = markStageDone(createSession({ doneStages: ['ihram'] }), 'tawaf', getInstantMs(45));

  expect(calculateMinutes(session, 'tawaf')).toBe(40);
});

test('marking Ihram done after Tawaf leaves the duration of Tawaf unchanged', () => {
  const session = markStageDone(createSession({ tawafRoundCount: 7 }), 'ihram', getInstantMs(90));

  expect(calculateMinutes(session, 'tawaf')).toBe(35);
});

test('a clock that was set back gives 0, not a negative duration', () => {
  expect(calculateMinutes(markStageDone(createSession(), 'ihram', getInstantMs(-60)), 'ihram')).toBe(0);
});

test('an unfinished stage has no duration', () => {
  expect(calculateStageDurationMs(createSession({ tawafRoundCount: 6 }), 'tawaf')).toBeNull();
});
