import uuid from 'react-native-uuid';

import {
  appendRound,
  isLastCountRapid,
  markLastRoundUndone,
  type RoundLog,
  ROUNDS_PER_RITE,
} from '@/lib/umrah/round-logs';
import type { CountedStage, CounterId } from '@/lib/umrah/stage';
import { addRound, type UmrahSession, undoAllRounds, undoLastRound } from '@/lib/umrah/umrah-session';
import { triggerHaptic } from '@/store/device/device-thunks';
import { selectTranslator } from '@/store/settings/settings-slice';
import type { AppThunk } from '@/store/store-types';

import { updateSession } from './session-thunks';
import { selectRoundCount, selectRoundLogs } from './umrah-selectors';
import { selectVoluntaryTawafLogs, voluntaryTawafChanged } from './umrah-slice';

/** One operation, for a stage of the session and for the voluntary Tawaf. */
type CounterTransition = {
  applyToSession(session: UmrahSession, stage: CountedStage): UmrahSession;
  applyToVoluntaryTawaf(logs: RoundLog[]): RoundLog[];
};

/** Applies `transition` to the latest state and announces the new count. Returns whether the count changed. */
function updateCounter(counterId: CounterId, transition: CounterTransition): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const previousCount = selectRoundCount(getState(), counterId);
    if (counterId === 'voluntary-tawaf') {
      dispatch(voluntaryTawafChanged(transition.applyToVoluntaryTawaf(selectVoluntaryTawafLogs(getState()))));
    } else {
      dispatch(updateSession((session) => transition.applyToSession(session, counterId)));
    }

    const count = selectRoundCount(getState(), counterId);
    if (count === previousCount) return false;
    const t = selectTranslator(getState());
    const progress = t('counter.progress', { count });
    const isRapid = isLastCountRapid(selectRoundLogs(getState(), counterId));
    services.screenReader.announce(isRapid ? `${progress}. ${t('counter.rapid.message')}` : progress);
    return true;
  };
}

/** Does nothing at 7, or for a stage while no session is active. */
export function countRound(counterId: CounterId): AppThunk {
  return (dispatch, getState, { services }) => {
    const input = { id: uuid.v4(), atMs: services.clock.now() };
    const wasCounted = dispatch(
      updateCounter(counterId, {
        applyToSession: (session, stage) => addRound(session, stage, input),
        applyToVoluntaryTawaf: (logs) => appendRound(logs, input),
      }),
    );
    if (!wasCounted) return;
    dispatch(
      triggerHaptic(selectRoundCount(getState(), counterId) === ROUNDS_PER_RITE ? 'success' : 'round'),
    );
  };
}

export function undoRound(counterId: CounterId): AppThunk {
  return updateCounter(counterId, {
    applyToSession: undoLastRound,
    applyToVoluntaryTawaf: markLastRoundUndone,
  });
}

/** The voluntary Tawaf drops its logs, because its one record serves every later Tawaf and must not grow. */
export function resetRounds(counterId: CounterId): AppThunk {
  return updateCounter(counterId, { applyToSession: undoAllRounds, applyToVoluntaryTawaf: () => [] });
}
