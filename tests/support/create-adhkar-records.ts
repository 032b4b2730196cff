import { getAdhkarItems } from '@/lib/adhkar/adhkar-items';
import { type AdhkarRecord, getAdhkarScope } from '@/lib/adhkar/adhkar-progress';
import type { AdhkarWindow } from '@/lib/adhkar/adhkar-window';

/** Returns the `records` of a storage seed in which the first `finishedCount` items of `window` are finished. */
export function createAdhkarRecords(
  window: AdhkarWindow,
  finishedCount: number,
  date = '2027-01-15',
): Record<string, AdhkarRecord> {
  const records: Record<string, AdhkarRecord> = {};
  for (const item of getAdhkarItems(window).slice(0, finishedCount)) {
    const record = (records[`adhkar/${getAdhkarScope(window, item)}`] ??= { date, countsByItemId: {} });
    record.countsByItemId[item.id] = item.repeat;
  }
  return records;
}
