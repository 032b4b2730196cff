import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useTranslator } from '@/hooks/use-appearance';
import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import { formatDuration } from '@/lib/time/format-duration';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/lib/time/units';
import { getSaiDirection } from '@/lib/umrah/round-guidance';
import { findLastRound } from '@/lib/umrah/round-logs';
import type { CounterId } from '@/lib/umrah/stage';
import { selectRoundLogs } from '@/store/umrah/umrah-selectors';

const ORDINAL_KEYS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh'] as const;

function LastCountTime({ countedAt }: { countedAt: string }): ReactElement {
  const t = useTranslator();
  const elapsedMs = useNow(10 * MS_PER_SECOND) - Date.parse(countedAt);

  return (
    <AppText color="textSecondary" align="center" maxScale={1.3}>
      {elapsedMs < MS_PER_MINUTE
        ? t('counter.countedJustNow')
        : t('counter.countedAgo', { duration: formatDuration(elapsedMs, t) })}
    </AppText>
  );
}

/** The round in progress, its direction in Sa'i, and the time since the last count. */
export function RoundHeading({ counterId }: { counterId: CounterId }): ReactElement {
  const t = useTranslator();
  const lastRound = useAppSelector((state) => findLastRound(selectRoundLogs(state, counterId)));
  const roundCount = lastRound?.round ?? 0;
  const ordinalKey = ORDINAL_KEYS[roundCount];

  return (
    <View>
      <AppText variant="label" color={ordinalKey ? 'gold' : 'accent'} align="center" maxScale={1.3}>
        {ordinalKey
          ? t('counter.currentRound', { ordinal: t(`counter.ordinals.${ordinalKey}`) })
          : t('counter.allRoundsDone')}
      </AppText>
      {ordinalKey && counterId === 'sai' && (
        <AppText variant="label" align="center" maxScale={1.3}>
          {t(`counter.directions.${getSaiDirection(roundCount + 1)}`)}
        </AppText>
      )}
      {lastRound && <LastCountTime countedAt={lastRound.at} />}
    </View>
  );
}
