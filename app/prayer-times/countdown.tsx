import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { useTranslator } from '@/hooks/use-appearance';
import { useNow } from '@/hooks/use-now';
import { formatCountdown, formatDuration } from '@/lib/time/format-duration';
import { MS_PER_SECOND } from '@/lib/time/units';

/** The only component that re-renders every second. */
export function Countdown({ targetMs }: { targetMs: number }): ReactElement {
  const t = useTranslator();
  const remainingMs = targetMs - useNow(MS_PER_SECOND);

  return (
    <AppText
      role="timer"
      aria-label={t('prayerTimes.remaining', { duration: formatDuration(remainingMs, t) })}
      variant="display"
      color="gold"
      maxScale={1.15}
      hasTabularDigits
    >
      {formatCountdown(remainingMs)}
    </AppText>
  );
}
