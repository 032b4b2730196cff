import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-appearance';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { describeTimeCell } from '@/lib/prayer-times/describe-timetable';
import { PRAYER_NAMES, type PrayerDay, type PrayerName } from '@/lib/prayer-times/prayer-day';

import { PRAYER_ICONS } from './prayer-icons';

type PrayerStripProps = { prayerDay: PrayerDay; nextPrayerName?: PrayerName };

/** The five prayers side by side, or on two lines in a narrow layout. */
export function PrayerStrip({ prayerDay, nextPrayerName }: PrayerStripProps): ReactElement {
  const { colors } = useTheme();
  const clockFormat = useClockFormat();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={[styles.strip, isNarrow && styles.narrowStrip]}>
      {PRAYER_NAMES.map((name) => {
        const { label, shortTime, spokenText } = describeTimeCell(prayerDay, name, clockFormat);
        const isNext = name === nextPrayerName;
        const color = isNext ? 'onGold' : 'text';
        return (
          <View
            key={name}
            accessible
            aria-label={spokenText}
            style={[styles.cell, isNarrow && styles.narrowCell, isNext && { backgroundColor: colors.gold }]}
          >
            {!isNarrow && <Icon name={PRAYER_ICONS[name]} size={18} color={color} />}
            <AppText variant="caption" color={color} align="center" maxScale={1.5}>
              {label}
            </AppText>
            <AppText weight="bold" color={color} align="center" maxScale={1.5} testID={`prayer-time-${name}`}>
              {shortTime}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'center', padding: SPACING.xs },
  narrowStrip: { flexWrap: 'wrap' },
  cell: { width: '20%', alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADIUS.button },
  narrowCell: { width: '33%', paddingVertical: SPACING.xs },
});
