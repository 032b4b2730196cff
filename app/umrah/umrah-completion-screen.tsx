import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionTitle } from '@/components/ui/section-title';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { areAllStagesDone } from '@/lib/umrah/stage-progress';
import { selectCurrentSession } from '@/store/umrah/umrah-selectors';

import { CompletionHero } from './completion-hero';
import { StageDurations } from './stage-durations';

export function UmrahCompletionScreen({ navigation }: RootScreenProps<'UmrahCompletion'>): ReactElement {
  const t = useTranslator();
  const session = useAppSelector(selectCurrentSession);

  return (
    <Screen
      header={<ScreenHeader title={t('umrah.completion.screenTitle')} />}
      footer={
        <Button
          label={t('umrah.completion.close')}
          onPress={() => navigation.popTo('MainTabs', { screen: 'UmrahGuide' })}
        />
      }
    >
      {session && areAllStagesDone(session) ? (
        <>
          <CompletionHero session={session} />
          <SectionTitle title={t('umrah.completion.durationsTitle')} />
          <Card>
            <StageDurations session={session} />
          </Card>
        </>
      ) : (
        <EmptyState
          icon="progress-check"
          title={t('umrah.completion.pendingTitle')}
          message={t('umrah.completion.pendingMessage')}
        />
      )}
    </Screen>
  );
}
