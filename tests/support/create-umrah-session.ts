import { addRound, createUmrahSession, markStageDone } from '@/lib/umrah/umrah-session';

export const SESSION_START_MS = Date.parse('2027-01-15T05:00:00Z');

const STEP_DURATION_MS = 5 * 60_000;

/** Builds a session in rite order, with five minutes for each round and each stage that is marked done. */
export function createSession({
  id = 'session-1',
  startMs = SESSION_START_MS,
  tawafRoundCount = 0,
  saiRoundCount = 0,
  doneStages = [],
} = {}) {
  const roundCounts = { ihram: 0, tawaf: tawafRoundCount, sai: saiRoundCount, tahallul: 0 };
  let nowMs = startMs;
  let session = createUmrahSession(id, nowMs);

  for (const [stage, roundCount] of Object.entries(roundCounts)) {
    for (let round = 1; round <= roundCount; round++) {
      session = addRound(session, stage, { id: `${stage}-${round}`, atMs: (nowMs += STEP_DURATION_MS) });
    }
    if (doneStages.includes(stage)) session = markStageDone(session, stage, (nowMs += STEP_DURATION_MS));
  }
  return session;
}

export function createCompletedSession(overrides = {}) {
  return createSession({
    tawafRoundCount: 7,
    saiRoundCount: 7,
    doneStages: ['ihram', 'tahallul'],
    ...overrides,
  });
}
