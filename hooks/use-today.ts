import { getCivilDate } from '@/lib/time/time-zone';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { selectDisplayTimeZone } from '@/store/prayer-times/prayer-times-selectors';

import { useNow } from './use-now';
import { useAppSelector } from './use-store';

/** Returns the civil date at the location, which can differ from the device's date. */
export function useToday(): string {
  return getCivilDate(useAppSelector(selectDisplayTimeZone), useNow(MS_PER_MINUTE));
}
