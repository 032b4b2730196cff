import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYER_ICONS } from '@/components/prayer-icons';
import { AppText } from '@/components/ui/app-text';
import { IconBadge } from '@/components/ui/icon-badge';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useNow } from '@/hooks/use-now';
import { getPrayerLabel } from '@/lib/prayer-times/get-prayer-label';
import type { PrayerDay, PrayerTimeName } from '@/lib/prayer-times/prayer-day';
import { formatClockTimeParts } from '@/lib/time/format-clock-time';
import { formatDuration } from '@/lib/time/format-duration';
import { MS_PER_MINUTE } from '@/lib/time/units';

import { AdhanToggle } from './adhan-toggle';

/** Keeps the longest name and time on one line of a small phone at the largest font size. */
const NARROW_TIME_FONT_SIZE = 18;

function RemainingTime({ targetMs }: { targetMs: number }): ReactElement {
  const t = useTranslator();
  const duration = formatDuration(targetMs - useNow(MS_PER_MINUTE), t);

  return (
    <AppText variant="caption" weight="medium" color="gold">
      {t('prayerTimes.remaining', { duration })}
    </AppText>
  );
}

type PrayerRowProps = { prayerDay: PrayerDay; name: PrayerTimeName; isNext: boolean };

export function PrayerRow({ prayerDay, name, isNext }: PrayerRowProps): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const atMs = Date.parse(prayerDay[name]);
  const { digits, period } = formatClockTimeParts(atMs, useClockFormat());
  const color = name === 'sunrise' ? 'textSecondary' : 'text';

  return (
    <View
      style={[styles.row, isNext && { backgroundColor: colors.accentSurface, borderColor: colors.accent }]}
    >
      {!isNarrow && <IconBadge icon={PRAYER_ICONS[name]} shape="square" />}
      <View accessible style={styles.texts}>
        <View style={styles.nameAndTime}>
          <AppText variant="label" color={color}>
            {getPrayerLabel(name, prayerDay.date, t)}
          </AppText>
          <AppText
            variant="title"
            color={color}
            fontSize={isNarrow ? NARROW_TIME_FONT_SIZE : undefined}
            testID={`prayer-time-${name}`}
          >
            {digits}
            {period !== '' && <AppText variant="caption" color={color}>{` ${period}`}</AppText>}
          </AppText>
        </View>
        {isNext && <RemainingTime targetMs={atMs} />}
        {prayerDay.estimatedTimes.includes(name) && (
          <AppText variant="caption" color="textSecondary">
            {t('prayerTimes.estimated')}
          </AppText>
        )}
      </View>
      <View style={styles.toggle}>{name !== 'sunrise' && <AdhanToggle prayer={name} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.button,
  },
  texts: { flex: 1 },
  nameAndTime: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  toggle: { width: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
