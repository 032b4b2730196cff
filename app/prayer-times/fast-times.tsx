import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useClockFormat } from '@/hooks/use-clock-format';
import type { PrayerDay } from '@/lib/prayer-times/prayer-day';
import { formatClockTime } from '@/lib/time/format-clock-time';

function FastTime({
  icon,
  label,
  instant,
}: {
  icon: IconName;
  label: string;
  instant: string;
}): ReactElement {
  const time = formatClockTime(Date.parse(instant), useClockFormat());

  return (
    <View accessible aria-label={`${label} ${time}`} style={styles.time}>
      <Icon name={icon} color="accent" />
      <View style={styles.texts}>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="label" weight="bold">
          {time}
        </AppText>
      </View>
    </View>
  );
}

/** The end of suhoor, which is Fajr, and iftar, which is Maghrib. */
export function FastTimes({
  prayerDay,
  isTomorrow,
}: {
  prayerDay: PrayerDay;
  isTomorrow: boolean;
}): ReactElement {
  const t = useTranslator();

  return (
    <View style={styles.container}>
      {isTomorrow && (
        <AppText variant="caption" weight="medium" color="accent">
          {t('prayerTimes.fast.tomorrow')}
        </AppText>
      )}
      <View style={styles.times}>
        <FastTime
          icon="moon-waning-crescent"
          label={t('prayerTimes.fast.suhoorEnd')}
          instant={prayerDay.fajr}
        />
        <FastTime
          icon="silverware-fork-knife"
          label={t('prayerTimes.fast.iftar')}
          instant={prayerDay.maghrib}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  time: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flexShrink: 1 },
});
