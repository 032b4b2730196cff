import { findLastRound } from './round-logs';
import { COUNTED_STAGES, isCountedStage, STAGES, type CountedStage, type Stage } from './stage';
import { countCompletedRounds, type UmrahSession } from './umrah-session';

export type StageStatus = 'todo' | 'doing' | 'done';

export function listUnfinishedStages(session: UmrahSession): Stage[] {
  return STAGES.filter((stage) => session.doneAt[stage] === null);
}

export function listUnfinishedStagesBefore(session: UmrahSession, stage: Stage): Stage[] {
  return listUnfinishedStages(session).filter((other) => STAGES.indexOf(other) < STAGES.indexOf(stage));
}

/** Only a session with all four stages done may be told that the prohibitions of Ihram have ended. */
export function areAllStagesDone(session: UmrahSession): boolean {
  return listUnfinishedStages(session).length === 0;
}

function isPartlyCounted(session: UmrahSession, stage: Stage): boolean {
  return isCountedStage(stage) && session.doneAt[stage] === null && countCompletedRounds(session, stage) > 0;
}

function getLastCountMs(session: UmrahSession, stage: CountedStage): number {
  return Date.parse(findLastRound(session.roundLogs[stage])?.at ?? session.startedAt);
}

/** The stage to continue with: the one being counted, else the first unfinished one. Null once the session has ended. */
export function findCurrentStage(session: UmrahSession): Stage | null {
  if (session.status !== 'active') return null;

  const [lastCountedStage] = COUNTED_STAGES.filter((stage) => isPartlyCounted(session, stage)).sort(
    (first, second) => getLastCountMs(session, second) - getLastCountMs(session, first),
  );
  if (lastCountedStage) return lastCountedStage;

  // A pilgrim who has finished Tawaf is not sent back to an Ihram that was never marked done.
  const isTawafDone = session.doneAt.tawaf !== null;
  return listUnfinishedStages(session).find((stage) => !(stage === 'ihram' && isTawafDone)) ?? null;
}

export function getStageStatus(session: UmrahSession | null, stage: Stage): StageStatus {
  if (!session) return 'todo';
  if (session.doneAt[stage] !== null) return 'done';
  return stage === findCurrentStage(session) || isPartlyCounted(session, stage) ? 'doing' : 'todo';
}
