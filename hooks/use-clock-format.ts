import { useMemo } from 'react';

import type { ClockFormat } from '@/lib/time/format-clock-time';
import { selectUses24HourClock } from '@/store/device/device-slice';
import { selectDisplayTimeZone } from '@/store/prayer-times/prayer-times-selectors';

import { useTranslator } from './use-appearance';
import { useAppSelector } from './use-store';

/** Returns the format of the location's clock: its zone, the device's 12- or 24-hour style and the language. */
export function useClockFormat(): ClockFormat {
  const tz = useAppSelector(selectDisplayTimeZone);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const t = useTranslator();

  return useMemo(() => ({ tz, uses24HourClock, t }), [tz, uses24HourClock, t]);
}
