import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertPermissionNotice } from '@/components/alert-permission-notice';
import { PRAYER_ICONS } from '@/components/prayer-icons';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useNextPrayer } from '@/hooks/use-next-prayer';
import type { NextPrayer } from '@/lib/prayer-times/find-next-prayer';
import { getPrayerLabel } from '@/lib/prayer-times/get-prayer-label';
import { PRAYER_TIME_NAMES, type PrayerDay } from '@/lib/prayer-times/prayer-day';
import { formatClockTime } from '@/lib/time/format-clock-time';

import { CalculationNotes } from './calculation-notes';
import { PrayerRow } from './prayer-row';

/** Names the next prayer when it belongs to yesterday's or tomorrow's table. */
function NextPrayerNotice({ nextPrayer, today }: { nextPrayer: NextPrayer; today: string }): ReactElement {
  const t = useTranslator();
  const { name, atMs, prayerDay } = nextPrayer;
  const time = formatClockTime(atMs, useClockFormat());

  return (
    <Notice
      tone="gold"
      icon={PRAYER_ICONS[name]}
      title={t(prayerDay.date > today ? 'prayerTimes.nextPrayerTomorrow' : 'prayerTimes.nextPrayer')}
      message={t('prayerTimes.nextPrayerAt', { prayer: getPrayerLabel(name, prayerDay.date, t), time })}
    />
  );
}

/** Says what the toggles do. Screen readers get that from each toggle's own label. */
function ToggleColumnHeading(): ReactElement {
  const t = useTranslator();

  return (
    <View aria-hidden style={styles.heading}>
      <Icon name="bell-outline" size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {t('prayerTimes.adhanAlert')}
      </AppText>
    </View>
  );
}

export function DayTable({ prayerDay, today }: { prayerDay: PrayerDay; today: string }): ReactElement {
  const nextPrayer = useNextPrayer();
  const hasNextPrayer = nextPrayer?.prayerDay.date === prayerDay.date;

  return (
    <>
      <Card style={styles.table}>
        <ToggleColumnHeading />
        {PRAYER_TIME_NAMES.map((name) => (
          <PrayerRow
            key={name}
            prayerDay={prayerDay}
            name={name}
            isNext={hasNextPrayer && name === nextPrayer.name}
          />
        ))}
      </Card>
      <AlertPermissionNotice />
      {nextPrayer && !hasNextPrayer && prayerDay.date === today && (
        <NextPrayerNotice nextPrayer={nextPrayer} today={today} />
      )}
      <CalculationNotes prayerDay={prayerDay} />
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, padding: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
});
