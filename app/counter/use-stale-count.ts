import { useState } from 'react';

import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { findLastRound, getPartialCountState } from '@/lib/umrah/round-logs';
import type { CounterId } from '@/lib/umrah/stage';
import { selectRoundLogs } from '@/store/umrah/umrah-selectors';

/**
 * Rounds left over from another day would end a new voluntary Tawaf early, so the counter waits until the
 * pilgrim resets or keeps them. A stage needs no such question, because a new Umrah starts from 0.
 */
export function useStaleCount(counterId: CounterId): { isStale: boolean; keepCount(): void } {
  const logs = useAppSelector((state) => selectRoundLogs(state, counterId));
  const nowMs = useNow(MS_PER_MINUTE);
  const [keptRoundId, setKeptRoundId] = useState<string>();
  const lastRoundId = findLastRound(logs)?.id;

  return {
    isStale:
      counterId === 'voluntary-tawaf' &&
      getPartialCountState(logs, nowMs) === 'stale' &&
      lastRoundId !== keptRoundId,
    keepCount: () => setKeptRoundId(lastRoundId),
  };
}
