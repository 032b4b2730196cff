import { countRounds, type RoundLog } from '@/lib/umrah/round-logs';
import type { CounterId } from '@/lib/umrah/stage';
import { areAllStagesDone } from '@/lib/umrah/stage-progress';
import type { UmrahSession } from '@/lib/umrah/umrah-session';
import type { RootState } from '@/store/root-reducer';

import { selectStoredSession, selectVoluntaryTawafLogs } from './umrah-slice';

const NO_LOGS: RoundLog[] = [];

/** The session that the guide shows: the active one, or the latest one if it was completed. */
export function selectCurrentSession(state: RootState): UmrahSession | null {
  const session = selectStoredSession(state);
  return session?.status === 'abandoned' ? null : session;
}

export function selectActiveSession(state: RootState): UmrahSession | null {
  const session = selectStoredSession(state);
  return session?.status === 'active' ? session : null;
}

export function selectRoundLogs(state: RootState, counterId: CounterId): RoundLog[] {
  if (counterId === 'voluntary-tawaf') return selectVoluntaryTawafLogs(state);
  return selectActiveSession(state)?.roundLogs[counterId] ?? NO_LOGS;
}

export function selectRoundCount(state: RootState, counterId: CounterId): number {
  return countRounds(selectRoundLogs(state, counterId));
}

/** False while counting needs a session to be started first. */
export function selectCanCount(state: RootState, counterId: CounterId): boolean {
  return counterId === 'voluntary-tawaf' || selectActiveSession(state) !== null;
}

/** Whether Tahallul ended the latest session while another stage was unfinished. */
export function selectHasEndedUnfinished(state: RootState): boolean {
  const session = selectStoredSession(state);
  return session?.status === 'completed' && !areAllStagesDone(session);
}
