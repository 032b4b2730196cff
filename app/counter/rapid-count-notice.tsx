import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { isLastCountRapid } from '@/lib/umrah/round-logs';
import type { CounterId } from '@/lib/umrah/stage';
import { undoRound } from '@/store/umrah/counter-thunks';
import { selectRoundLogs } from '@/store/umrah/umrah-selectors';

type RapidCountNoticeProps = { counterId: CounterId; hasActions?: boolean };

/** It has no timeout: a pilgrim who pressed twice by accident may look at the screen only minutes later. */
export function RapidCountNotice({
  counterId,
  hasActions = true,
}: RapidCountNoticeProps): ReactElement | null {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const logs = useAppSelector((state) => selectRoundLogs(state, counterId));
  const [acceptedLogId, setAcceptedLogId] = useState<string>();
  const lastLogId = logs.at(-1)?.id;

  if (!isLastCountRapid(logs) || lastLogId === acceptedLogId) return null;

  const actions = [
    { label: t('counter.rapid.undo'), onPress: () => dispatch(undoRound(counterId)) },
    { label: t('counter.rapid.dismiss'), onPress: () => setAcceptedLogId(lastLogId) },
  ];

  return (
    <Notice
      tone="danger"
      icon="gesture-double-tap"
      message={t('counter.rapid.message')}
      actions={hasActions ? actions : []}
    />
  );
}
