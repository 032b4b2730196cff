import { useTranslator } from '@/hooks/use-appearance';
import { useCalculationLabel } from '@/hooks/use-calculation-label';
import { useLocationName } from '@/hooks/use-location-name';

/** Names the location and the calculation behind the times: "Makkah, Umm al-Qura". */
export function useTimetableCaption(): string {
  const t = useTranslator();
  return [useLocationName(), useCalculationLabel()].join(t('prayerTimes.listSeparator'));
}
