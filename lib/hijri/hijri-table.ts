import hijriMonths from '@/data/generated/hijri-months.json';
import { type CalendarDate, toIsoDate } from '@/lib/time/civil-date';

const MEAN_LUNAR_MONTH_DAYS = 29.530589;

const { firstYear, monthStartEpochDays } = hijriMonths;

function getMonthStartEpochDay(monthIndex: number): number {
  return monthStartEpochDays[monthIndex] ?? NaN;
}

const firstEpochDay = getMonthStartEpochDay(0);
const lastEpochDay = getMonthStartEpochDay(monthStartEpochDays.length - 1) - 1;

export const FIRST_TABLE_DATE = toIsoDate(firstEpochDay);
export const LAST_TABLE_DATE = toIsoDate(lastEpochDay);

/** Returns the Umm al-Qura date of `epochDay`. Throws outside the table. */
export function lookUpHijriDate(epochDay: number): CalendarDate {
  if (epochDay < firstEpochDay || epochDay > lastEpochDay) {
    throw new RangeError(
      `date must be from ${FIRST_TABLE_DATE} to ${LAST_TABLE_DATE}, received "${toIsoDate(epochDay)}"`,
    );
  }

  // Month starts stay within a few days of the mean lunar month, so the estimate is off by one month at most.
  let monthIndex = Math.floor((epochDay - firstEpochDay) / MEAN_LUNAR_MONTH_DAYS);
  if (epochDay < getMonthStartEpochDay(monthIndex)) {
    monthIndex -= 1;
  } else if (epochDay >= getMonthStartEpochDay(monthIndex + 1)) {
    monthIndex += 1;
  }

  return {
    year: firstYear + Math.floor(monthIndex / 12),
    month: (monthIndex % 12) + 1,
    day: epochDay - getMonthStartEpochDay(monthIndex) + 1,
  };
}
