import uuid from 'react-native-uuid';

import {
  createTasbihSession,
  decrementTasbihCount,
  incrementTasbihCount,
  type TasbihSession,
} from '@/lib/tasbih/tasbih-session';
import { triggerHaptic } from '@/store/device/device-thunks';
import type { RootState } from '@/store/root-reducer';
import type { AppThunk } from '@/store/store-types';

import { savePastTasbihSession } from './tasbih-history-thunks';
import { selectTasbihCounter, selectTasbihSession, tasbihSessionChanged } from './tasbih-slice';

function getOrCreateSession(state: RootState, nowMs: number): TasbihSession {
  return (
    selectTasbihSession(state) ?? createTasbihSession({ ...selectTasbihCounter(state), id: uuid.v4() }, nowMs)
  );
}

/** `reachedTarget` is the target when this count equals it, and otherwise null. */
export function countTasbih(): AppThunk<{ reachedTarget: number | null }> {
  return (dispatch, getState, { services }) => {
    const nowMs = services.clock.now();
    const session = getOrCreateSession(getState(), nowMs);
    const updatedSession = incrementTasbihCount(session, nowMs);
    if (updatedSession === session) return { reachedTarget: null };

    const isTargetCount = updatedSession.count === updatedSession.target;
    dispatch(tasbihSessionChanged(updatedSession));
    dispatch(triggerHaptic(isTargetCount ? 'success' : 'count'));
    services.screenReader.announce(String(updatedSession.count));
    return { reachedTarget: isTargetCount ? updatedSession.target : null };
  };
}

export function undoTasbih(): AppThunk {
  return (dispatch, getState, { services }) => {
    const session = selectTasbihSession(getState());
    if (session) dispatch(tasbihSessionChanged(decrementTasbihCount(session, services.clock.now())));
  };
}

/** Keeps the count. */
export function chooseTasbihTarget(target: number | null): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(tasbihSessionChanged({ ...getOrCreateSession(getState(), services.clock.now()), target }));
  };
}

/** Moves the current session to the history, unless its count is 0, and starts one with the same target. */
function startTasbihSession(phrase: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const nowMs = services.clock.now();
    const session = getOrCreateSession(getState(), nowMs);
    if (session.count > 0) dispatch(savePastTasbihSession(session));
    dispatch(
      tasbihSessionChanged(createTasbihSession({ id: uuid.v4(), phrase, target: session.target }, nowMs)),
    );
  };
}

export function resetTasbih(): AppThunk {
  return (dispatch, getState) => dispatch(startTasbihSession(selectTasbihCounter(getState()).phrase));
}

/** Keeps the session when `phrase` is already its phrase. */
export function chooseTasbihPhrase(phrase: string): AppThunk {
  return (dispatch, getState) => {
    if (phrase !== selectTasbihCounter(getState()).phrase) dispatch(startTasbihSession(phrase));
  };
}
