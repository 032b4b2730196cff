import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector, useSetting } from '@/hooks/use-store';
import { reopenUmrah, startUmrah } from '@/store/umrah/session-thunks';
import { selectHasEndedUnfinished } from '@/store/umrah/umrah-selectors';

import { PilgrimQuestion } from './pilgrim-question';

type StartUmrahSheetProps = {
  /** Called after `onClose` when a new session was started, but not when the last one was reopened. */
  onStarted?(): void;
  onClose(): void;
};

/** Offers to start a session. The first time, answering "man or woman" is what starts it. */
export function StartUmrahSheet({ onStarted, onClose }: StartUmrahSheetProps): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const pilgrim = useSetting('pilgrim');
  const hasEndedUnfinished = useAppSelector(selectHasEndedUnfinished);

  function startSession(): void {
    dispatch(startUmrah());
    onClose();
    onStarted?.();
  }

  function reopenSession(): void {
    dispatch(reopenUmrah());
    onClose();
  }

  return (
    <Sheet title={t('umrah.startSheet.title')} onClose={onClose}>
      {hasEndedUnfinished && (
        <Notice
          icon="history"
          message={t('umrah.startSheet.unfinishedMessage')}
          actions={[{ label: t('umrah.reopen'), onPress: reopenSession }]}
        />
      )}
      {pilgrim === null ? (
        <PilgrimQuestion onAnswered={startSession} />
      ) : (
        <>
          <AppText color="textSecondary">{t('umrah.startSheet.message')}</AppText>
          <Button label={t('umrah.startSheet.confirm')} onPress={startSession} />
        </>
      )}
    </Sheet>
  );
}
