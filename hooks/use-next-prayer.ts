import { useMemo } from 'react';

import { findNextPrayer, type NextPrayer } from '@/lib/prayer-times/find-next-prayer';
import { MS_PER_MINUTE } from '@/lib/time/units';
import {
  selectDisplayTimeZone,
  selectPrayerDayCalculator,
} from '@/store/prayer-times/prayer-times-selectors';

import { useNow } from './use-now';
import { useAppSelector } from './use-store';

/** Returns null without a location. Prayers start on whole minutes, so the caller re-renders once a minute. */
export function useNextPrayer(): NextPrayer | null {
  const getPrayerDay = useAppSelector(selectPrayerDayCalculator);
  const tz = useAppSelector(selectDisplayTimeZone);
  const nowMs = useNow(MS_PER_MINUTE);

  return useMemo(() => getPrayerDay && findNextPrayer(getPrayerDay, tz, nowMs), [getPrayerDay, tz, nowMs]);
}
