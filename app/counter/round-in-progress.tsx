import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SaiOrderWarning } from '@/components/umrah/sai-order-warning';
import { UnfinishedUmrahNotice } from '@/components/umrah/unfinished-umrah-notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import type { CounterId } from '@/lib/umrah/stage';
import { selectActiveSession } from '@/store/umrah/umrah-selectors';

import { RapidCountNotice } from './rapid-count-notice';
import { RoundHeading } from './round-heading';
import { RoundHints } from './round-hints';
import { UpcomingPrayerNotice } from './upcoming-prayer-notice';

type RoundInProgressProps = { counterId: CounterId; roundCount: number };

/** Everything under the ring before round 7 is counted. */
export function RoundInProgress({ counterId, roundCount }: RoundInProgressProps): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const isMarkedDone = useAppSelector(
    (state) => counterId !== 'voluntary-tawaf' && Boolean(selectActiveSession(state)?.doneAt[counterId]),
  );

  return (
    <>
      <RoundHeading counterId={counterId} />
      <RapidCountNotice counterId={counterId} />
      <UpcomingPrayerNotice />
      {counterId !== 'voluntary-tawaf' && <UnfinishedUmrahNotice />}
      {counterId === 'sai' && <SaiOrderWarning />}
      {isMarkedDone && <Notice message={t('counter.markedDone')} />}
      <RoundHints counterId={counterId} round={roundCount + 1} />
      {counterId !== 'voluntary-tawaf' && (
        <Button
          variant="tinted"
          isCompact
          icon="format-list-numbered"
          label={t('counter.showSteps', { stage: t(`umrah.stages.${counterId}`) })}
          onPress={() => navigation.navigate('StageDetail', { stage: counterId })}
        />
      )}
    </>
  );
}
