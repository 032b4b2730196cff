import { shallowEqual } from 'react-redux';

import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import type { AdhkarPeriod } from '@/lib/adhkar/find-adhkar-period';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { selectAdhkarPeriod } from '@/store/adhkar/adhkar-selectors';

export function useAdhkarPeriod(): AdhkarPeriod {
  const nowMs = useNow(MS_PER_MINUTE);
  return useAppSelector((state) => selectAdhkarPeriod(state, nowMs), shallowEqual);
}
