import { addDays } from '@/lib/time/civil-date';

import { FIRST_TABLE_DATE, LAST_TABLE_DATE } from './hijri-table';

export interface DateRange {
  firstDate: string;
  lastDate: string;
}

/** Returns the dates whose adjusted Hijri date is in the table, which are the dates that have prayer times. */
export function getSupportedDateRange(hijriOffsetDays: number): DateRange {
  return {
    firstDate: addDays(FIRST_TABLE_DATE, -hijriOffsetDays),
    lastDate: addDays(LAST_TABLE_DATE, -hijriOffsetDays),
  };
}

export function isInDateRange(isoDate: string, { firstDate, lastDate }: DateRange): boolean {
  return isoDate >= firstDate && isoDate <= lastDate;
}
