import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { useTranslator } from '@/hooks/use-appearance';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import type { AdhkarSession } from '@/lib/adhkar/adhkar-progress';
import { getAdhkarWindowRange } from '@/lib/adhkar/adhkar-window';
import { formatClockTime } from '@/lib/time/format-clock-time';
import { selectPrayerDayCalculator } from '@/store/prayer-times/prayer-times-selectors';

export function WindowTimes({ session }: { session: AdhkarSession }): ReactElement | null {
  const t = useTranslator();
  const clockFormat = useClockFormat();
  const today = useToday();
  const getPrayerDay = useAppSelector(selectPrayerDayCalculator);
  if (!getPrayerDay) return null;

  const { startMs, endMs } = getAdhkarWindowRange(getPrayerDay(session.date), session.window);
  const isMorningBeforeFajr = session.window === 'morning' && session.date < today;

  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {isMorningBeforeFajr
        ? t('adhkar.restartsAtFajr', {
            time: formatClockTime(Date.parse(getPrayerDay(today).fajr), clockFormat),
          })
        : t('adhkar.windowTimes', {
            start: formatClockTime(startMs, clockFormat),
            end: formatClockTime(endMs, clockFormat),
          })}
    </AppText>
  );
}
