import { type UmrahSession, umrahSessionSchema } from '@/lib/umrah/umrah-session';
import type { AppThunk } from '@/store/store-types';

import { UMRAH_HISTORY_KEY_PREFIX } from './umrah-records';
import { selectStoredSession, sessionChanged } from './umrah-slice';

/** Resolves to every ended session, newest first. Rejects when the storage fails. */
export function readUmrahHistory(): AppThunk<Promise<UmrahSession[]>> {
  return async (_dispatch, getState, { recordStore }) => {
    const archivedSessions = await recordStore.readCollection(UMRAH_HISTORY_KEY_PREFIX, umrahSessionSchema);
    const storedSession = selectStoredSession(getState());
    // An app killed between the two writes of startUmrah leaves a stale copy of the stored session here.
    const sessions = archivedSessions.filter(({ id }) => id !== storedSession?.id);
    if (storedSession && storedSession.status !== 'active') sessions.push(storedSession);
    return sessions.sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
  };
}

export function deletePastUmrah(sessionId: string): AppThunk {
  return (dispatch, getState, { recordStore }) => {
    recordStore.remove(UMRAH_HISTORY_KEY_PREFIX + sessionId);
    const storedSession = selectStoredSession(getState());
    if (storedSession?.id === sessionId && storedSession.status !== 'active') dispatch(sessionChanged(null));
  };
}
