import { listCompletedRounds, type RoundLog } from './round-logs';
import { isCountedStage, STAGES, type Stage } from './stage';
import type { UmrahSession } from './umrah-session';

/** A log records the end of a round, so round 1 is taken to have lasted as long as the mean of the others. */
function estimateFirstRoundStartMs(logs: RoundLog[]): number | null {
  const [firstEndMs, ...laterEndsMs] = listCompletedRounds(logs).map((log) => Date.parse(log.at));
  const lastEndMs = laterEndsMs.at(-1);
  if (firstEndMs === undefined || lastEndMs === undefined) return null;
  return firstEndMs - (lastEndMs - firstEndMs) / laterEndsMs.length;
}

/** The latest of the session's start and the ends of the earlier stages that were done by `endMs`. */
function findPreviousEndMs(session: UmrahSession, stage: Stage, endMs: number): number {
  const previousEndsMs = STAGES.slice(0, STAGES.indexOf(stage))
    .flatMap((earlierStage) => session.doneAt[earlierStage] ?? [])
    .map((doneAt) => Date.parse(doneAt))
    .filter((doneAtMs) => doneAtMs <= endMs);
  return Math.max(Date.parse(session.startedAt), ...previousEndsMs);
}

/**
 * How long `stage` took, or null if it is not done. A counted stage starts with its first round, which
 * leaves out the journey from the miqat and any rest before it.
 */
export function calculateStageDurationMs(session: UmrahSession, stage: Stage): number | null {
  const doneAt = session.doneAt[stage];
  if (doneAt === null) return null;

  const endMs = Date.parse(doneAt);
  const previousEndMs = findPreviousEndMs(session, stage, endMs);
  const firstRoundStartMs = isCountedStage(stage)
    ? estimateFirstRoundStartMs(session.roundLogs[stage])
    : null;
  const startMs = Math.max(previousEndMs, firstRoundStartMs ?? previousEndMs);
  // The device clock can be set back during a session.
  return Math.max(0, endMs - startMs);
}
