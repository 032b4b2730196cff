import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { isCountedStage, type Stage } from '@/lib/umrah/stage';
import { listUnfinishedStagesBefore } from '@/lib/umrah/stage-progress';
import { countCompletedRounds } from '@/lib/umrah/umrah-session';
import { completeIhramAtSessionStart, completeStage } from '@/store/umrah/session-thunks';
import { selectActiveSession } from '@/store/umrah/umrah-selectors';
import { StartUmrahSheet } from '@/components/umrah/start-umrah-sheet';

import { SkippedStagesDialog } from './skipped-stages-dialog';

/** Asks first when no session is active, when fewer than seven rounds are counted, or when Tahallul would skip a stage. */
export function MarkDoneButton({ stage }: { stage: Stage }): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectActiveSession);
  const [question, setQuestion] = useState<
    'start' | 'partial-count' | 'unmarked-ihram' | 'skipped-stages' | null
  >(null);
  const stageName = t(`umrah.stages.${stage}`);
  const roundCount = session && isCountedStage(stage) ? countCompletedRounds(session, stage) : 0;
  const skippedStages = session && stage === 'tahallul' ? listUnfinishedStagesBefore(session, stage) : [];

  function closeQuestion(): void {
    setQuestion(null);
  }

  function markDone(): void {
    closeQuestion();
    dispatch(completeStage(stage));
    if (stage !== 'tahallul') return;
    navigation.dispatch(StackActions.popTo('MainTabs', { screen: 'UmrahGuide' }));
    if (question !== 'skipped-stages') navigation.navigate('UmrahCompletion');
  }

  function markIhramAndTahallulDone(): void {
    dispatch(completeIhramAtSessionStart());
    markDone();
  }

  function handlePress(): void {
    if (!session) setQuestion('start');
    else if (isCountedStage(stage)) setQuestion('partial-count');
    else if (skippedStages.length === 1 && skippedStages[0] === 'ihram') setQuestion('unmarked-ihram');
    else if (skippedStages.length > 0) setQuestion('skipped-stages');
    else markDone();
  }

  return (
    <>
      <Button
        icon="check"
        variant={isCountedStage(stage) ? 'secondary' : 'primary'}
        label={t('umrah.detail.markDone', { stage: stageName })}
        onPress={handlePress}
      />
      {question === 'start' && (
        // In a new session, any later stage needs a question of its own.
        <StartUmrahSheet onStarted={stage === 'ihram' ? markDone : undefined} onClose={closeQuestion} />
      )}
      {question === 'partial-count' && (
        <ConfirmDialog
          title={t('umrah.partialCount.title')}
          message={t('umrah.partialCount.message', { roundCount, stage: stageName })}
          confirmLabel={t('umrah.partialCount.confirm')}
          onConfirm={markDone}
          onCancel={closeQuestion}
        />
      )}
      {question === 'unmarked-ihram' && (
        <ConfirmDialog
          title={t('umrah.unmarkedIhram.title')}
          message={t('umrah.unmarkedIhram.message')}
          confirmLabel={t('umrah.unmarkedIhram.confirm')}
          onConfirm={markIhramAndTahallulDone}
          onCancel={closeQuestion}
        />
      )}
      {question === 'skipped-stages' && (
        <SkippedStagesDialog stages={skippedStages} onConfirm={markDone} onClose={closeQuestion} />
      )}
    </>
  );
}
