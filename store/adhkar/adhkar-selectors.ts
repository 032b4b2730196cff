import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { type AdhkarItem, getAdhkarItems } from '@/lib/adhkar/adhkar-items';
import { type AdhkarSession, getItemCount } from '@/lib/adhkar/adhkar-progress';
import { type AdhkarPeriod, findAdhkarPeriod } from '@/lib/adhkar/find-adhkar-period';
import { getCivilDate } from '@/lib/time/time-zone';
import {
  selectDisplayTimeZone,
  selectPrayerDayCalculator,
} from '@/store/prayer-times/prayer-times-selectors';
import type { RootState } from '@/store/root-reducer';

import { selectAdhkarProgress } from './adhkar-slice';

/** Without a location no window is current, and progress belongs to the device's civil date. */
export const selectAdhkarPeriod = createSelector(
  [selectPrayerDayCalculator, selectDisplayTimeZone, (_state: RootState, nowMs: number) => nowMs],
  (getPrayerDay, tz, nowMs): AdhkarPeriod =>
    getPrayerDay
      ? findAdhkarPeriod(getPrayerDay, tz, nowMs)
      : { date: getCivilDate(tz, nowMs), latestWindow: 'morning', currentWindow: null },
  // The default cache would keep one entry for every value of `nowMs`.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export function selectAdhkarCount(state: RootState, session: AdhkarSession, item: AdhkarItem): number {
  return getItemCount(selectAdhkarProgress(state), session, item);
}

function isUnfinished(state: RootState, session: AdhkarSession, item: AdhkarItem): boolean {
  return selectAdhkarCount(state, session, item) < item.repeat;
}

export function selectUnfinishedItemCount(state: RootState, session: AdhkarSession): number {
  return getAdhkarItems(session.window).filter((item) => isUnfinished(state, session, item)).length;
}

/** Returns -1 when every item is finished. */
export function selectFirstUnfinishedIndex(state: RootState, session: AdhkarSession): number {
  return getAdhkarItems(session.window).findIndex((item) => isUnfinished(state, session, item));
}
