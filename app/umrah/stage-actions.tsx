import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { isCountedStage, type Stage } from '@/lib/umrah/stage';
import { findCurrentStage } from '@/lib/umrah/stage-progress';
import { canUnmarkStage } from '@/lib/umrah/umrah-session';
import { reopenStage } from '@/store/umrah/session-thunks';
import { selectCurrentSession } from '@/store/umrah/umrah-selectors';

import { MarkDoneButton } from './mark-done-button';
import { StartUmrahButton } from './start-umrah-button';

/** The footer of Stage Detail: at most two buttons, so that a small screen keeps room for the text. */
export function StageActions({ stage }: { stage: Stage }): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectCurrentSession);
  const isDone = session !== null && session.doneAt[stage] !== null;

  const counterButton = isCountedStage(stage) && (
    <Button
      variant={isDone ? 'secondary' : 'primary'}
      label={t('umrah.openCounter')}
      onPress={() => navigation.navigate('RoundsCounter', { stage }, { pop: true })}
    />
  );

  if (!isDone) {
    return (
      <>
        {counterButton}
        <MarkDoneButton stage={stage} />
      </>
    );
  }

  const nextStage = findCurrentStage(session);

  return (
    <>
      {canUnmarkStage(session, stage) ? (
        <Button
          variant="secondary"
          icon="undo"
          label={t('umrah.detail.unmarkDone')}
          onPress={() => dispatch(reopenStage(stage))}
        />
      ) : (
        session.status === 'active' && counterButton
      )}
      {nextStage ? (
        <Button
          label={t('umrah.nextStage', { stage: t(`umrah.stages.${nextStage}`) })}
          onPress={() => navigation.dispatch(StackActions.replace('StageDetail', { stage: nextStage }))}
        />
      ) : (
        <StartUmrahButton label={t('umrah.startNew')} />
      )}
    </>
  );
}
