import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationNotice } from '@/components/location-notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useAppSelector } from '@/hooks/use-store';
import { isInDateRange } from '@/lib/hijri/supported-date-range';
import { describeTimetable } from '@/lib/prayer-times/describe-timetable';
import type { PrayerDayCalculator } from '@/lib/prayer-times/prayer-day';
import type { CalendarSystem } from '@/lib/time/format-date';
import { selectHijriOffsetDays } from '@/store/calculation/calculation-slice';
import { selectPrayerDayCalculator } from '@/store/prayer-times/prayer-times-selectors';

import { BackToTodayButton } from './back-to-today-button';
import { MonthTable } from './month-table';
import { PeriodNavigator } from './period-navigator';
import { useSelectedDate } from './use-selected-date';
import { useTimetableCaption } from './use-timetable-caption';

const CALENDAR_SYSTEMS: CalendarSystem[] = ['hijri', 'gregorian'];

function MonthBrowser({ getPrayerDay }: { getPrayerDay: PrayerDayCalculator }): ReactElement {
  const t = useTranslator();
  const clockFormat = useClockFormat();
  const bottomInset = useBottomInset();
  const hijriOffsetDays = useAppSelector(selectHijriOffsetDays);
  const { date, today, selectDate } = useSelectedDate();
  const [calendarSystem, setCalendarSystem] = useState<CalendarSystem>('hijri');
  const timetable = useMemo(
    () => describeTimetable(getPrayerDay, { date, calendarSystem, hijriOffsetDays }, clockFormat),
    [getPrayerDay, date, calendarSystem, hijriOffsetDays, clockFormat],
  );

  return (
    <View style={[styles.browser, { paddingBottom: bottomInset }]}>
      <SegmentedControl
        label={t('prayerTimes.month.calendar')}
        segments={CALENDAR_SYSTEMS.map((value) => ({ value, label: t(`prayerTimes.month.${value}`) }))}
        value={calendarSystem}
        onChange={setCalendarSystem}
      />
      <PeriodNavigator
        unit="month"
        period={timetable}
        title={timetable.title}
        subtitle={timetable.subtitle}
        onSelectDate={selectDate}
      />
      {/* The key gives each month a new scroll position. */}
      <MonthTable key={timetable.title} timetable={timetable} today={today} />
      {!isInDateRange(today, timetable) && <BackToTodayButton onPress={() => selectDate(today)} />}
    </View>
  );
}

export function MonthTimetableScreen(): ReactElement {
  const t = useTranslator();
  const caption = useTimetableCaption();
  const getPrayerDay = useAppSelector(selectPrayerDayCalculator);

  return (
    <Screen
      header={<ScreenHeader title={t('prayerTimes.month.title')} subtitle={caption} />}
      isScrollable={!getPrayerDay}
    >
      {getPrayerDay ? <MonthBrowser getPrayerDay={getPrayerDay} /> : <LocationNotice />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
