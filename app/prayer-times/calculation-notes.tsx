import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { isInRamadan } from '@/lib/hijri/convert-to-hijri';
import { CALCULATION_METHODS } from '@/lib/prayer-times/calculation-methods';
import type { PrayerDay } from '@/lib/prayer-times/prayer-day';
import { selectCalculationOptions } from '@/store/calculation/calculation-slice';

/** Explains the day's estimated times and its Isha interval. */
export function CalculationNotes({ prayerDay }: { prayerDay: PrayerDay }): ReactElement {
  const t = useTranslator();
  const { method, hijriOffsetDays } = useAppSelector(selectCalculationOptions);
  const { isha } = CALCULATION_METHODS[method];
  const { date, estimatedTimes } = prayerDay;
  const intervalNoteKey = isInRamadan(date, hijriOffsetDays) ? 'ramadanIntervalNote' : 'intervalNote';

  return (
    <>
      {estimatedTimes.length > 0 && <Notice message={t('prayerTimes.estimatedNote')} />}
      {'intervalMinutes' in isha && !estimatedTimes.includes('isha') && (
        <Notice icon="moon-waning-crescent" message={t(`prayerTimes.${intervalNoteKey}`, isha)} />
      )}
    </>
  );
}
