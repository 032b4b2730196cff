import { STAGES } from '@/lib/umrah/stage';
import {
  areAllStagesDone,
  findCurrentStage,
  getStageStatus,
  listUnfinishedStagesBefore,
} from '@/lib/umrah/stage-progress';
import { createCompletedSession, createSession } from '@/tests/support/create-umrah-session';

function listStatuses(session) {
  return STAGES.map((stage) => getStageStatus(session, stage));
}

test.each([
  ['a new session', {}, 'ihram'],
  ['Ihram done', { doneStages: ['ihram'] }, 'tawaf'],
  ['Tawaf being counted with Ihram unmarked', { tawafRoundCount: 2 }, 'tawaf'],
  ['Tawaf done with Ihram unmarked', { tawafRoundCount: 7 }, 'sai'],
  ["Sa'i counted more recently than Tawaf", { tawafRoundCount: 2, saiRoundCount: 1 }, 'sai'],
  ["Sa'i done before Tawaf", { saiRoundCount: 7, doneStages: ['ihram'] }, 'tawaf'],
  ['both counts complete', { tawafRoundCount: 7, saiRoundCount: 7 }, 'tahallul'],
  ['a completed session', { doneStages: ['tahallul'] }, null],
])('the current stage with %s', (_, options, expectedStage) => {
  expect(findCurrentStage(createSession(options))).toBe(expectedStage);
});

test('no stage has started without a session', () => {
  expect(listStatuses(null)).toEqual(['todo', 'todo', 'todo', 'todo']);
});

test('the stage after a done stage is in progress', () => {
  expect(listStatuses(createSession({ doneStages: ['ihram'] }))).toEqual(['done', 'doing', 'todo', 'todo']);
});

test('every stage with counted rounds is in progress', () => {
  const session = createSession({ tawafRoundCount: 2, saiRoundCount: 1 });

  expect(listStatuses(session)).toEqual(['todo', 'doing', 'doing', 'todo']);
});

test('the unfinished stages before Tahallul are listed in rite order', () => {
  expect(listUnfinishedStagesBefore(createSession({ tawafRoundCount: 7 }), 'tahallul')).toEqual([
    'ihram',
    'sai',
  ]);
});

test('a session with four done stages has all stages done', () => {
  expect(areAllStagesDone(createCompletedSession())).toBe(true);
});

test("a session completed with Sa'i at 6 does not have all stages done", () => {
  expect(areAllStagesDone(createCompletedSession({ saiRoundCount: 6 }))).toBe(false);
});
