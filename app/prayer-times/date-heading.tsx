import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { convertToAdjustedHijri } from '@/lib/hijri/convert-to-hijri';
import { formatGregorianDate, formatHijriDate, formatWeekday } from '@/lib/time/format-date';
import { selectHijriOffsetDays } from '@/store/calculation/calculation-slice';

/** Today's Hijri and Gregorian dates at the location. It fills the free width of a header row. */
export function DateHeading(): ReactElement {
  const t = useTranslator();
  const today = useToday();
  const hijriOffsetDays = useAppSelector(selectHijriOffsetDays);

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" maxScale={1.15}>
        {formatHijriDate(convertToAdjustedHijri(today, hijriOffsetDays), t)}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxScale={1.3}>
        {formatWeekday(today, t)} {formatGregorianDate(today, t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1 },
});
