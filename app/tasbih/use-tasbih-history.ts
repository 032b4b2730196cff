import { useCallback, useMemo, useState } from 'react';

import { useActivateDoubleTapGuard } from '@/components/ui/double-tap-guard';
import { type AsyncResult, useAsyncResult } from '@/hooks/use-async-result';
import { useAppDispatch } from '@/hooks/use-store';
import type { TasbihSession } from '@/lib/tasbih/tasbih-session';
import {
  deletePastTasbihSession,
  readTasbihHistory,
  savePastTasbihSession,
} from '@/store/tasbih/tasbih-history-thunks';

type TasbihHistory = {
  status: AsyncResult<unknown>['status'];
  sessions: TasbihSession[];
  reload(): void;
  deleteSession(session: TasbihSession): void;
  /** The id of the session that `undoDeletion` restores. */
  lastDeletedId: string | undefined;
  undoDeletion(): void;
  dismissUndo(): void;
};

/** Reads the history once. A deletion hides its row instead of reading every session again. */
export function useTasbihHistory(): TasbihHistory {
  const dispatch = useAppDispatch();
  const activateDoubleTapGuard = useActivateDoubleTapGuard();
  const { result, reload } = useAsyncResult(useCallback(() => dispatch(readTasbihHistory()), [dispatch]));
  const [deletedIds, setDeletedIds] = useState<string[]>([]);
  const [lastDeleted, setLastDeleted] = useState<TasbihSession | null>(null);

  const sessions = useMemo(() => {
    const hiddenIds = new Set(deletedIds);
    return result.status === 'loaded' ? result.value.filter(({ id }) => !hiddenIds.has(id)) : [];
  }, [result, deletedIds]);

  function deleteSession(session: TasbihSession): void {
    activateDoubleTapGuard();
    dispatch(deletePastTasbihSession(session.id));
    setDeletedIds((ids) => [...ids, session.id]);
    setLastDeleted(session);
  }

  function undoDeletion(): void {
    if (!lastDeleted) return;
    dispatch(savePastTasbihSession(lastDeleted));
    setDeletedIds((ids) => ids.filter((id) => id !== lastDeleted.id));
    setLastDeleted(null);
  }

  return {
    status: result.status,
    sessions,
    reload,
    deleteSession,
    lastDeletedId: lastDeleted?.id,
    undoDeletion,
    dismissUndo: () => setLastDeleted(null),
  };
}
