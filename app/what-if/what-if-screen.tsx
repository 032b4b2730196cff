import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { getCountAction, getSituations } from '@/lib/content/situations';
import { selectRoundCount } from '@/store/umrah/umrah-selectors';

import { CountActionButton } from './count-action-button';
import { SituationCard } from './situation-card';

export function WhatIfScreen({ navigation, route }: RootScreenProps<'WhatIf'>): ReactElement {
  const t = useTranslator();
  const counterId = route.params?.counter;
  const roundCount = useAppSelector((state) => (counterId ? selectRoundCount(state, counterId) : 0));

  function returnToCounter(): void {
    if (counterId === 'voluntary-tawaf') navigation.popTo('VoluntaryTawaf');
    else if (counterId) navigation.popTo('RoundsCounter', { stage: counterId });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('whatIf.title')}
          subtitle={counterId ? t('whatIf.countKept', { roundCount }) : t('whatIf.subtitle')}
        />
      }
      footer={counterId && <Button label={t('whatIf.backToCounter')} onPress={returnToCounter} />}
    >
      {getSituations(counterId).map((situation) => {
        const action = counterId && getCountAction(situation, counterId, roundCount);
        return (
          <SituationCard key={situation.id} situation={situation}>
            {action && (
              <CountActionButton
                action={action}
                counterId={counterId}
                roundCount={roundCount}
                onApplied={returnToCounter}
              />
            )}
          </SituationCard>
        );
      })}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('whatIf.referral')}
      </AppText>
    </Screen>
  );
}
