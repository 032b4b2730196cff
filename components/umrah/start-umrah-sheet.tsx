import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useSetting } from '@/hooks/use-store';
import { startUmrah } from '@/store/umrah/session-thunks';

import { PilgrimQuestion } from './pilgrim-question';
import { UnfinishedUmrahNotice } from './unfinished-umrah-notice';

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

  function startSession(): void {
    dispatch(startUmrah());
    onClose();
    onStarted?.();
  }

  return (
    <Sheet title={t('umrah.startSheet.title')} onClose={onClose}>
      <UnfinishedUmrahNotice onReopened={onClose} />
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
