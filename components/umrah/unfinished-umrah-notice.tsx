import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { reopenUmrah } from '@/store/umrah/session-thunks';
import { selectHasEndedUnfinished } from '@/store/umrah/umrah-selectors';

/** Offers to reopen the latest Umrah, if Tahallul ended it while another stage was unfinished. */
export function UnfinishedUmrahNotice({ onReopened }: { onReopened?(): void }): ReactElement | null {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const hasEndedUnfinished = useAppSelector(selectHasEndedUnfinished);

  function reopenSession(): void {
    dispatch(reopenUmrah());
    onReopened?.();
  }

  if (!hasEndedUnfinished) return null;
  return (
    <Notice
      icon="history"
      message={t('umrah.startSheet.unfinishedMessage')}
      actions={[{ label: t('umrah.reopen'), onPress: reopenSession }]}
    />
  );
}
