import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { areAllStagesDone } from '@/lib/umrah/stage-progress';
import { reopenUmrah } from '@/store/umrah/session-thunks';
import { selectCurrentSession } from '@/store/umrah/umrah-selectors';

import { ActiveSessionActions } from './active-session-actions';
import { CompletedSessionCard } from './completed-session-card';
import { GuideLinks } from './guide-links';
import { StageTimeline } from './stage-timeline';
import { UmrahSummaryCard } from './umrah-summary-card';

export function UmrahGuideScreen(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectCurrentSession);

  return (
    <Screen
      header={<ScreenHeader hasBackButton={false} title={t('umrah.title')} subtitle={t('umrah.subtitle')} />}
    >
      {session?.status === 'completed' ? <CompletedSessionCard session={session} /> : <UmrahSummaryCard />}
      <StageTimeline session={session} />
      <GuideLinks group="reference" />
      <GuideLinks group="tools" />
      {session?.status === 'active' && <ActiveSessionActions />}
      {session && areAllStagesDone(session) && (
        <ListGroup>
          <ListRow icon="undo" title={t('umrah.reopen')} onPress={() => dispatch(reopenUmrah())} />
        </ListGroup>
      )}
    </Screen>
  );
}
