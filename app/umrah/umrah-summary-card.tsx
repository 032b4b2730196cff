import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { UnfinishedUmrahNotice } from '@/components/umrah/unfinished-umrah-notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { isCountedStage } from '@/lib/umrah/stage';
import { findCurrentStage } from '@/lib/umrah/stage-progress';
import { countCompletedRounds } from '@/lib/umrah/umrah-session';
import { selectActiveSession } from '@/store/umrah/umrah-selectors';
import { RoundSegments } from '@/components/umrah/round-segments';

import { StartUmrahButton } from './start-umrah-button';
import { SummaryHeading } from './summary-heading';

/** The current stage of the active session with a way back into it, or the button that starts a session. */
export function UmrahSummaryCard(): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const session = useAppSelector(selectActiveSession);
  const stage = session && findCurrentStage(session);

  if (!session || !stage) {
    return (
      <Card>
        <SummaryHeading title={t('umrah.summary.idleTitle')} subtitle={t('umrah.summary.idleMessage')} />
        <UnfinishedUmrahNotice />
        <StartUmrahButton label={t('umrah.start')} />
      </Card>
    );
  }

  const stageName = t(`umrah.stages.${stage}`);
  const roundCount = isCountedStage(stage) ? countCompletedRounds(session, stage) : 0;

  return (
    <Card>
      <SummaryHeading
        title={t('umrah.summary.activeTitle', { stage: stageName })}
        subtitle={
          roundCount > 0 ? t('counter.progress', { count: roundCount }) : t(`umrah.stageSummaries.${stage}`)
        }
      />
      {isCountedStage(stage) && <RoundSegments roundCount={roundCount} />}
      <Button
        label={t('umrah.continueStage', { stage: stageName })}
        onPress={() =>
          isCountedStage(stage)
            ? navigation.navigate('RoundsCounter', { stage })
            : navigation.navigate('StageDetail', { stage })
        }
      />
    </Card>
  );
}
