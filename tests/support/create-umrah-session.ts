import { isCountedStage, type Stage, STAGES } from '@/lib/umrah/stage';
import { addRound, createUmrahSession, markStageDone, type UmrahSession } from '@/lib/umrah/umrah-session';

export const SESSION_START_MS = Date.parse('2027-01-15T05:00:00Z');

const STEP_DURATION_MS = 5 * 60_000;

type SessionOptions = {
  id?: string;
  startMs?: number;
  tawafRoundCount?: number;
  saiRoundCount?: number;
  doneStages?: Stage[];
};

/** Builds a session in rite order, with five minutes for each round and each stage that is marked done. */
export function createSession({
  id = 'session-1',
  startMs = SESSION_START_MS,
  tawafRoundCount = 0,
  saiRoundCount = 0,
  doneStages = [],
}: SessionOptions = {}): UmrahSession {
  const roundCounts = { tawaf: tawafRoundCount, sai: saiRoundCount };
  let nowMs = startMs;
  let session = createUmrahSession(id, nowMs);

  for (const stage of STAGES) {
    for (let round = 1; isCountedStage(stage) && round <= roundCounts[stage]; round++) {
      session = addRound(session, stage, { id: `${stage}-${round}`, atMs: (nowMs += STEP_DURATION_MS) });
    }
    if (doneStages.includes(stage)) session = markStageDone(session, stage, (nowMs += STEP_DURATION_MS));
  }
  return session;
}

export function createCompletedSession(options: SessionOptions = {}): UmrahSession {
  return createSession({
    tawafRoundCount: 7,
    saiRoundCount: 7,
    doneStages: ['ihram', 'tahallul'],
    ...options,
  });
}
