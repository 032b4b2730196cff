import { type ReactElement, useCallback } from 'react';

import { EmptyState, LoadingState, ReadErrorState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslator } from '@/hooks/use-appearance';
import { useAsyncResult } from '@/hooks/use-async-result';
import { useAppDispatch } from '@/hooks/use-store';
import { deletePastUmrah, readUmrahHistory } from '@/store/umrah/history-thunks';

import { PastUmrahList } from './past-umrah-list';

export function UmrahHistoryScreen(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { result, reload } = useAsyncResult(useCallback(() => dispatch(readUmrahHistory()), [dispatch]));
  const sessions = result.status === 'loaded' ? result.value : [];

  function deleteSession(sessionId: string): void {
    dispatch(deletePastUmrah(sessionId));
    reload();
  }

  return (
    <Screen header={<ScreenHeader title={t('umrah.history.title')} />} isScrollable={sessions.length === 0}>
      {result.status === 'loading' && <LoadingState />}
      {result.status === 'failed' && <ReadErrorState onRetry={reload} />}
      {result.status === 'loaded' && sessions.length === 0 && (
        <EmptyState
          icon="history"
          title={t('umrah.history.emptyTitle')}
          message={t('umrah.history.emptyMessage')}
        />
      )}
      {sessions.length > 0 && <PastUmrahList sessions={sessions} onDelete={deleteSession} />}
    </Screen>
  );
}
