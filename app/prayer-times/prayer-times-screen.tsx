import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LocationNotice } from '@/components/location-notice';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslator } from '@/hooks/use-appearance';
import { useLocationRefresh } from '@/hooks/use-location-refresh';
import { useAppSelector } from '@/hooks/use-store';
import { convertToAdjustedHijri } from '@/lib/hijri/convert-to-hijri';
import { formatGregorianDate, formatHijriDate, formatWeekday } from '@/lib/time/format-date';
import { selectHijriOffsetDays } from '@/store/calculation/calculation-slice';
import { selectPrayerDayCalculator } from '@/store/prayer-times/prayer-times-selectors';

import { BackToTodayButton } from './back-to-today-button';
import { DayTable } from './day-table';
import { PeriodNavigator } from './period-navigator';
import { useSelectedDate } from './use-selected-date';
import { useTimetableCaption } from './use-timetable-caption';

function PrayerTimesHeader(): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title={t('prayerTimes.title')}
      subtitle={useTimetableCaption()}
      hasBackButton={false}
      actions={
        <>
          <IconButton
            icon="calendar-month-outline"
            label={t('prayerTimes.month.title')}
            onPress={() => navigation.navigate('MonthTimetable')}
          />
          <IconButton
            icon="compass-outline"
            label={t('qibla.title')}
            onPress={() => navigation.navigate('Qibla')}
          />
        </>
      }
    />
  );
}

export function PrayerTimesScreen(): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const locationRefresh = useLocationRefresh();
  const { date, today, selectDate } = useSelectedDate();
  const getPrayerDay = useAppSelector(selectPrayerDayCalculator);
  const hijriDate = convertToAdjustedHijri(date, useAppSelector(selectHijriOffsetDays));

  return (
    <Screen
      header={<PrayerTimesHeader />}
      pullToRefresh={locationRefresh}
      footer={date !== today && <BackToTodayButton onPress={() => selectDate(today)} />}
    >
      <LocationNotice />
      {getPrayerDay && (
        <>
          <PeriodNavigator
            unit="day"
            period={{ firstDate: date, lastDate: date }}
            title={`${formatWeekday(date, t)} ${formatHijriDate(hijriDate, t)}`}
            subtitle={formatGregorianDate(date, t)}
            onSelectDate={selectDate}
          />
          <DayTable prayerDay={getPrayerDay(date)} today={today} />
        </>
      )}
      <ListGroup>
        <ListRow
          icon="map-marker-outline"
          title={t('prayerTimes.changeLocation')}
          onPress={() => navigation.navigate('Cities')}
        />
        <ListRow
          icon="tune-variant"
          title={t('calculation.title')}
          onPress={() => navigation.navigate('CalculationSettings')}
        />
      </ListGroup>
    </Screen>
  );
}
