import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { type DateRange, getSupportedDateRange } from '@/lib/hijri/supported-date-range';
import { addDays } from '@/lib/time/civil-date';
import { selectHijriOffsetDays } from '@/store/calculation/calculation-slice';

type PeriodNavigatorProps = {
  unit: 'day' | 'month';
  period: DateRange;
  title: string;
  subtitle: string;
  /** Receives the date just before or just after `period`. */
  onSelectDate(isoDate: string): void;
};

/** Steps through days or months, and stops at the ends of the Hijri table. */
export function PeriodNavigator({
  unit,
  period,
  title,
  subtitle,
  onSelectDate,
}: PeriodNavigatorProps): ReactElement {
  const t = useTranslator();
  const supportedRange = getSupportedDateRange(useAppSelector(selectHijriOffsetDays));
  useAnnouncement(title);

  return (
    <View style={[useCardStyle(), styles.navigator]}>
      <IconButton
        isPlain
        icon="chevron-left"
        label={t(`prayerTimes.previous.${unit}`)}
        disabled={period.firstDate <= supportedRange.firstDate}
        onPress={() => onSelectDate(addDays(period.firstDate, -1))}
      />
      <View accessible style={styles.titles}>
        <AppText variant="label" align="center" maxScale={1.15}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center" maxScale={1.3}>
          {subtitle}
        </AppText>
      </View>
      <IconButton
        isPlain
        icon="chevron-right"
        label={t(`prayerTimes.next.${unit}`)}
        disabled={period.lastDate >= supportedRange.lastDate}
        onPress={() => onSelectDate(addDays(period.lastDate, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  titles: { flex: 1 },
});
