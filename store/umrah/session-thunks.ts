import uuid from 'react-native-uuid';

import type { Stage } from '@/lib/umrah/stage';
import {
  abandonSession,
  createUmrahSession,
  markStageDone,
  type UmrahSession,
  unmarkStageDone,
} from '@/lib/umrah/umrah-session';
import type { AppThunk } from '@/store/store-types';

import { UMRAH_HISTORY_KEY_PREFIX } from './umrah-records';
import { selectStoredSession, sessionChanged } from './umrah-slice';

/** Applies `transition` to the stored session, if there is one. */
export function updateSession(transition: (session: UmrahSession, nowMs: number) => UmrahSession): AppThunk {
  return (dispatch, getState, { services }) => {
    const session = selectStoredSession(getState());
    if (session) dispatch(sessionChanged(transition(session, services.clock.now())));
  };
}

/** Moves the stored session to the history, as abandoned if it was active, and starts a new one. */
export function startUmrah(): AppThunk {
  return (dispatch, getState, { services, recordStore }) => {
    const nowMs = services.clock.now();
    const previousSession = selectStoredSession(getState());
    if (previousSession) {
      recordStore.write(
        UMRAH_HISTORY_KEY_PREFIX + previousSession.id,
        abandonSession(previousSession, nowMs),
      );
    }
    dispatch(sessionChanged(createUmrahSession(uuid.v4(), nowMs)));
  };
}

export function abandonUmrah(): AppThunk {
  return updateSession(abandonSession);
}

export function completeStage(stage: Stage): AppThunk {
  return updateSession((session, nowMs) => markStageDone(session, stage, nowMs));
}

/** For an Ihram that the pilgrim confirms only at the end. */
export function completeIhramAtSessionStart(): AppThunk {
  return updateSession((session) => markStageDone(session, 'ihram', Date.parse(session.startedAt)));
}

export function reopenStage(stage: Stage): AppThunk {
  return updateSession((session) => unmarkStageDone(session, stage));
}

export function reopenUmrah(): AppThunk {
  return reopenStage('tahallul');
}
