import { useMemo } from 'react';

import { findNextPrayer, type NextPrayer } from '@/lib/prayer-times/find-next-prayer';
import { MS_PER_MINUTE } from '@/lib/time/units';
import {
  selectDisplayTimeZone,
  selectPrayerDayCalculator,
} from '@/store/prayer-times/prayer-times-selectors';

import { useNow } from './use-now';
import { useAppSelector } from './use-store';

/**
 * Returns null without a location. A prayer remains the next one for `gracePeriodMs` after it starts.
 * Prayers start on whole minutes, so the caller re-renders once a minute.
 */
export function useNextPrayer(gracePeriodMs = 0): NextPrayer | null {
  const getPrayerDay = useAppSelector(selectPrayerDayCalculator);
  const tz = useAppSelector(selectDisplayTimeZone);
  const afterMs = useNow(MS_PER_MINUTE) - gracePeriodMs;

  return useMemo(
    () => getPrayerDay && findNextPrayer(getPrayerDay, tz, afterMs),
    [getPrayerDay, tz, afterMs],
  );
}
