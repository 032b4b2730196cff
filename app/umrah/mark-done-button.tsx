import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { isCountedStage, type Stage } from '@/lib/umrah/stage';
import { listUnfinishedStagesBefore } from '@/lib/umrah/stage-progress';
import { countCompletedRounds } from '@/lib/umrah/umrah-session';
import { completeStage } from '@/store/umrah/session-thunks';
import { selectActiveSession } from '@/store/umrah/umrah-selectors';

import { SkippedStagesDialog } from './skipped-stages-dialog';
import { StartUmrahSheet } from '@/components/umrah/start-umrah-sheet';

/** Asks first when no session is active, when the count is partial, or when Tahallul would skip a stage. */
export function MarkDoneButton({ stage }: { stage: Stage }): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectActiveSession);
  const [question, setQuestion] = useState<'start' | 'partial-count' | 'skipped-stages' | null>(null);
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
    if (skippedStages.length === 0) navigation.navigate('UmrahCompletion');
  }

  function handlePress(): void {
    if (!session) setQuestion('start');
    else if (roundCount > 0) setQuestion('partial-count');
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
        // Tahallul would end the new session at once, with three stages skipped.
        <StartUmrahSheet onStarted={stage === 'tahallul' ? undefined : markDone} onClose={closeQuestion} />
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
      {question === 'skipped-stages' && (
        <SkippedStagesDialog stages={skippedStages} onConfirm={markDone} onClose={closeQuestion} />
      )}
    </>
  );
}
