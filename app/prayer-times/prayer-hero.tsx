import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrayerStrip } from '@/components/prayer-strip';
import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { useTranslator } from '@/hooks/use-appearance';
import { useNextPrayer } from '@/hooks/use-next-prayer';
import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { areDefaultOptions } from '@/lib/prayer-times/calculation-options';
import { findFastingDay } from '@/lib/prayer-times/find-fasting-day';
import { getCalculationLabel } from '@/lib/prayer-times/get-calculation-label';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { selectCalculationOptions } from '@/store/calculation/calculation-slice';
import { selectPrayerDayCalculator } from '@/store/prayer-times/prayer-times-selectors';
import { HeroCard } from '@/components/ui/hero-card';

import { FastTimes } from './fast-times';
import { NextPrayerSummary } from './next-prayer-summary';

/** The next prayer with its countdown, today's five prayers and the Ramadan fast. Empty without a location. */
export function PrayerHero(): ReactElement | null {
  const t = useTranslator();
  const today = useToday();
  const nextPrayer = useNextPrayer();
  const getPrayerDay = useAppSelector(selectPrayerDayCalculator);
  const options = useAppSelector(selectCalculationOptions);
  const nowMs = useNow(MS_PER_MINUTE);
  if (!nextPrayer || !getPrayerDay) return null;

  const prayerDay = getPrayerDay(today);
  const fastingDay = findFastingDay(prayerDay, options, nowMs);

  return (
    <HeroCard contentStyle={styles.content}>
      <NextPrayerSummary nextPrayer={nextPrayer} today={today} />
      <View style={styles.panel}>
        <PrayerStrip
          prayerDay={prayerDay}
          nextPrayerName={nextPrayer.prayerDay.date === today ? nextPrayer.name : undefined}
        />
      </View>
      {prayerDay.estimatedTimes.length > 0 && (
        <AppText variant="caption" align="center">
          {t('prayerTimes.estimatedLegend')}
        </AppText>
      )}
      {fastingDay && (
        <View style={styles.panel}>
          <FastTimes prayerDay={fastingDay} isTomorrow={fastingDay.date > today} />
        </View>
      )}
      {!areDefaultOptions(options) && (
        <AppText variant="caption" align="center">
          {getCalculationLabel(options, t)}
        </AppText>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.lg },
  panel: { borderRadius: RADIUS.card, backgroundColor: DARK_THEME.colors.card },
});
