import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardHeading } from '@/components/ui/card-heading';
import { IconBadge } from '@/components/ui/icon-badge';
import { RoundSegments } from '@/components/umrah/round-segments';
import { useTranslator } from '@/hooks/use-appearance';
import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { countRounds, getPartialCountState } from '@/lib/umrah/round-logs';
import { selectVoluntaryTawafLogs } from '@/store/umrah/umrah-slice';

/** Home's way back into a voluntary Tawaf in progress. */
export function VoluntaryTawafCard(): ReactElement | null {
  const t = useTranslator();
  const navigation = useNavigation();
  const logs = useAppSelector(selectVoluntaryTawafLogs);
  const isInProgress = getPartialCountState(logs, useNow(MS_PER_MINUTE)) === 'recent';
  const roundCount = countRounds(logs);

  if (!isInProgress) return null;
  return (
    <Card>
      <CardHeading
        badge={<IconBadge icon="rotate-left" />}
        title={t('umrah.links.voluntaryTawaf')}
        subtitle={t('counter.progress', { count: roundCount })}
      />
      <RoundSegments roundCount={roundCount} />
      <Button
        label={t('umrah.continueStage', { stage: t('umrah.stages.tawaf') })}
        onPress={() => navigation.navigate('VoluntaryTawaf')}
      />
    </Card>
  );
}
