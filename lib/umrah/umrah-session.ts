import * as v from 'valibot';

import {
  appendRound,
  countRounds,
  hijriRangeTimestampSchema,
  markAllRoundsUndone,
  markLastRoundUndone,
  ROUNDS_PER_RITE,
  roundLogsSchema,
  type RoundInput,
  type RoundLog,
} from './round-logs';
import { isCountedStage, type CountedStage, type Stage } from './stage';

const nullableTimestampSchema = v.nullable(hijriRangeTimestampSchema);

/** A session contains its stage progress and round logs, so that any change is one atomic write. */
export const umrahSessionSchema = v.object({
  id: v.string(),
  startedAt: hijriRangeTimestampSchema,
  endedAt: nullableTimestampSchema,
  status: v.picklist(['active', 'completed', 'abandoned']),
  doneAt: v.object({
    ihram: nullableTimestampSchema,
    tawaf: nullableTimestampSchema,
    sai: nullableTimestampSchema,
    tahallul: nullableTimestampSchema,
  }),
  roundLogs: v.object({ tawaf: roundLogsSchema, sai: roundLogsSchema }),
});

export type UmrahSession = v.InferOutput<typeof umrahSessionSchema>;

// Every transition below returns `session` itself when it does not apply.

export function createUmrahSession(id: string, nowMs: number): UmrahSession {
  return {
    id,
    startedAt: new Date(nowMs).toISOString(),
    endedAt: null,
    status: 'active',
    doneAt: { ihram: null, tawaf: null, sai: null, tahallul: null },
    roundLogs: { tawaf: [], sai: [] },
  };
}

export function countCompletedRounds(session: UmrahSession, stage: CountedStage): number {
  return countRounds(session.roundLogs[stage]);
}

/** After any change to its logs, a stage is done exactly when it has seven rounds. */
function replaceRoundLogs(session: UmrahSession, stage: CountedStage, logs: RoundLog[]): UmrahSession {
  if (session.status !== 'active' || logs === session.roundLogs[stage]) return session;
  const finalRound = logs.find((log) => !log.undone && log.round === ROUNDS_PER_RITE);
  return {
    ...session,
    doneAt: { ...session.doneAt, [stage]: finalRound?.at ?? null },
    roundLogs: { ...session.roundLogs, [stage]: logs },
  };
}

export function addRound(session: UmrahSession, stage: CountedStage, input: RoundInput): UmrahSession {
  return replaceRoundLogs(session, stage, appendRound(session.roundLogs[stage], input));
}

export function undoLastRound(session: UmrahSession, stage: CountedStage): UmrahSession {
  return replaceRoundLogs(session, stage, markLastRoundUndone(session.roundLogs[stage]));
}

export function undoAllRounds(session: UmrahSession, stage: CountedStage): UmrahSession {
  return replaceRoundLogs(session, stage, markAllRoundsUndone(session.roundLogs[stage]));
}

/** Marking Tahallul done completes the session, whatever the state of the other stages. */
export function markStageDone(session: UmrahSession, stage: Stage, nowMs: number): UmrahSession {
  if (session.status !== 'active' || session.doneAt[stage] !== null) return session;
  const now = new Date(nowMs).toISOString();
  const updatedSession = { ...session, doneAt: { ...session.doneAt, [stage]: now } };
  return stage === 'tahallul' ? { ...updatedSession, status: 'completed', endedAt: now } : updatedSession;
}

/** A stage with seven counted rounds is reopened only by undoing a round, so that no count is discarded here. */
export function canUnmarkStage(session: UmrahSession, stage: Stage): boolean {
  if (session.doneAt[stage] === null) return false;
  if (stage === 'tahallul') return true;
  if (session.status !== 'active') return false;
  return !isCountedStage(stage) || countCompletedRounds(session, stage) < ROUNDS_PER_RITE;
}

/** Unmarking Tahallul reopens a completed session. */
export function unmarkStageDone(session: UmrahSession, stage: Stage): UmrahSession {
  if (!canUnmarkStage(session, stage)) return session;
  return { ...session, status: 'active', endedAt: null, doneAt: { ...session.doneAt, [stage]: null } };
}

export function abandonSession(session: UmrahSession, nowMs: number): UmrahSession {
  if (session.status !== 'active') return session;
  return { ...session, status: 'abandoned', endedAt: new Date(nowMs).toISOString() };
}
