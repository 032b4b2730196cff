import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useTranslator } from '@/hooks/use-appearance';
import { useNow } from '@/hooks/use-now';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { countRounds, getPartialCountState } from '@/lib/umrah/round-logs';
import { resetRounds } from '@/store/umrah/counter-thunks';
import { selectVoluntaryTawafLogs } from '@/store/umrah/umrah-slice';

/** Rounds left over from another day would end a new voluntary Tawaf early. */
export function StaleTawafQuestion(): ReactElement | null {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const logs = useAppSelector(selectVoluntaryTawafLogs);
  const isStale = getPartialCountState(logs, useNow(MS_PER_MINUTE)) === 'stale';
  const [isDismissed, setIsDismissed] = useState(false);

  if (!isStale || isDismissed) return null;
  return (
    <ConfirmDialog
      title={t('counter.stale.title')}
      message={t('counter.stale.message', { roundCount: countRounds(logs) })}
      confirmLabel={t('counter.stale.confirm')}
      cancelLabel={t('counter.reset.cancel')}
      onConfirm={() => dispatch(resetRounds('voluntary-tawaf'))}
      onCancel={() => setIsDismissed(true)}
    />
  );
}
