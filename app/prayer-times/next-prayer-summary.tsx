import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYER_ICONS } from '@/components/prayer-icons';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import type { NextPrayer } from '@/lib/prayer-times/find-next-prayer';
import { getPrayerLabel } from '@/lib/prayer-times/get-prayer-label';
import { formatClockTime } from '@/lib/time/format-clock-time';

import { Countdown } from './countdown';

export function NextPrayerSummary({
  nextPrayer,
  today,
}: {
  nextPrayer: NextPrayer;
  today: string;
}): ReactElement {
  const t = useTranslator();
  const clockFormat = useClockFormat();
  const isNarrow = useIsNarrowLayout();
  const { name, atMs, prayerDay } = nextPrayer;

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="caption">
          {t(prayerDay.date > today ? 'prayerTimes.nextPrayerTomorrow' : 'prayerTimes.nextPrayer')}
        </AppText>
        <View style={styles.nameRow}>
          <AppText variant="headline" maxScale={1.5} testID="upcoming-prayer-name">
            {getPrayerLabel(name, prayerDay.date, t)}
          </AppText>
          <AppText variant="label">{formatClockTime(atMs, clockFormat)}</AppText>
          {prayerDay.estimatedTimes.includes(name) && (
            <AppText variant="caption">{t('prayerTimes.estimated')}</AppText>
          )}
        </View>
        <Countdown targetMs={atMs} />
      </View>
      {!isNarrow && <Icon name={PRAYER_ICONS[name]} size={60} color="gold" />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
