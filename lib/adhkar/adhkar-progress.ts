import * as v from 'valibot';

import type { AdhkarItem } from './adhkar-items';
import { ADHKAR_WINDOWS, type AdhkarWindow } from './adhkar-window';

/** One record per window, and `daily` for the items whose count both windows share. */
export const ADHKAR_SCOPES = [...ADHKAR_WINDOWS, 'daily'] as const;

export type AdhkarScope = (typeof ADHKAR_SCOPES)[number];

export const adhkarRecordSchema = v.object({
  /** The date of the prayer day that the counts belong to. */
  date: v.pipe(v.string(), v.isoDate()),
  countsByItemId: v.record(v.string(), v.pipe(v.number(), v.integer(), v.minValue(0))),
});

export type AdhkarRecord = v.InferOutput<typeof adhkarRecordSchema>;

export type AdhkarProgress = Record<AdhkarScope, AdhkarRecord | null>;

/** One window of one prayer day. */
export interface AdhkarSession {
  date: string;
  window: AdhkarWindow;
}

export function getAdhkarScope(window: AdhkarWindow, item: AdhkarItem): AdhkarScope {
  return item.isDaily ? 'daily' : window;
}

function getCounts(record: AdhkarRecord | null, date: string): AdhkarRecord['countsByItemId'] {
  return record?.date === date ? record.countsByItemId : {};
}

export function getItemCount(progress: AdhkarProgress, session: AdhkarSession, item: AdhkarItem): number {
  const counts = getCounts(progress[getAdhkarScope(session.window, item)], session.date);
  return Math.min(counts[item.id] ?? 0, item.repeat);
}

/** Returns the record that holds `item`, with its count set. Counts of another prayer day are dropped. */
export function setItemCount(
  progress: AdhkarProgress,
  session: AdhkarSession,
  item: AdhkarItem,
  count: number,
): AdhkarRecord {
  const counts = getCounts(progress[getAdhkarScope(session.window, item)], session.date);
  return { date: session.date, countsByItemId: { ...counts, [item.id]: count } };
}
