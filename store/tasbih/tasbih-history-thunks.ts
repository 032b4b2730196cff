import { sortNewestFirst, type TasbihSession, tasbihSessionSchema } from '@/lib/tasbih/tasbih-session';
import type { AppThunk } from '@/store/store-types';

import { selectTasbihSession } from './tasbih-slice';

const HISTORY_KEY_PREFIX = 'tasbih/history/';

export function savePastTasbihSession(session: TasbihSession): AppThunk {
  return (_dispatch, _getState, { recordStore }) =>
    recordStore.write(HISTORY_KEY_PREFIX + session.id, session);
}

export function deletePastTasbihSession(sessionId: string): AppThunk {
  return (_dispatch, _getState, { recordStore }) => recordStore.remove(HISTORY_KEY_PREFIX + sessionId);
}

/** Resolves to the past sessions, newest first. */
export function readTasbihHistory(): AppThunk<Promise<TasbihSession[]>> {
  return async (_dispatch, getState, { recordStore }) => {
    const sessions = await recordStore.readCollection(HISTORY_KEY_PREFIX, tasbihSessionSchema);
    // A kill between the two writes of a reset leaves the current session under both keys.
    const currentId = selectTasbihSession(getState())?.id;
    return sortNewestFirst(sessions.filter(({ id }) => id !== currentId));
  };
}
