import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch } from '@/hooks/use-store';
import { resetRounds } from '@/store/umrah/counter-thunks';

type StaleTawafQuestionProps = { roundCount: number; onKeepCount(): void };

export function StaleTawafQuestion({ roundCount, onKeepCount }: StaleTawafQuestionProps): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();

  return (
    <Notice
      tone="gold"
      icon="history"
      title={t('counter.stale.title')}
      message={t('counter.stale.message', { roundCount })}
      actions={[
        { label: t('counter.stale.confirm'), onPress: () => dispatch(resetRounds('voluntary-tawaf')) },
        { label: t('counter.reset.cancel'), onPress: onKeepCount },
      ]}
    />
  );
}
