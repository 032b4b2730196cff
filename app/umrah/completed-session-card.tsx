import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch } from '@/hooks/use-store';
import { formatSessionDates, formatStageList } from '@/lib/umrah/format-session';
import { areAllStagesDone, listUnfinishedStages } from '@/lib/umrah/stage-progress';
import type { UmrahSession } from '@/lib/umrah/umrah-session';
import { reopenUmrah } from '@/store/umrah/session-thunks';

import { StartUmrahButton } from './start-umrah-button';
import { SummaryHeading } from './summary-heading';

export function CompletedSessionCard({ session }: { session: UmrahSession }): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  if (!areAllStagesDone(session)) {
    const stages = formatStageList(listUnfinishedStages(session), t);
    return (
      <Card>
        <Notice
          tone="danger"
          icon="alert-outline"
          title={t('umrah.unfinished.endedTitle')}
          message={t('umrah.unfinished.endedMessage', { stages })}
        />
        <Button label={t('umrah.reopen')} onPress={() => dispatch(reopenUmrah())} />
        <StartUmrahButton label={t('umrah.startNew')} variant="secondary" />
      </Card>
    );
  }

  return (
    <Card>
      <SummaryHeading title={t('umrah.completion.title')} subtitle={formatSessionDates(session, t).hijri} />
      <Button
        variant="tinted"
        label={t('umrah.completion.showSummary')}
        onPress={() => navigation.navigate('UmrahCompletion')}
      />
      <StartUmrahButton label={t('umrah.startNew')} />
    </Card>
  );
}
