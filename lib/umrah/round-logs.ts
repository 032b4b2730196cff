import * as v from 'valibot';

import { FIRST_TABLE_DATE, LAST_TABLE_DATE } from '@/lib/hijri/hijri-table';
import { MS_PER_HOUR } from '@/lib/time/units';

export const ROUNDS_PER_RITE = 7;

export const ROUND_NUMBERS = Array.from({ length: ROUNDS_PER_RITE }, (_, index) => index + 1);

const RAPID_COUNT_INTERVAL_MS = 10_000;
/** Longer than a Friday prayer or any other interruption after which a Tawaf is resumed. */
const STALE_COUNT_AGE_MS = 3 * MS_PER_HOUR;

export const hijriRangeTimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(
    (timestamp) =>
      Date.parse(timestamp) >= Date.parse(FIRST_TABLE_DATE) &&
      Date.parse(timestamp) <= Date.parse(LAST_TABLE_DATE),
    'The timestamp must lie within the Hijri table, because a session is shown with its Hijri date.',
  ),
);

const roundLogSchema = v.object({
  id: v.string(),
  round: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(ROUNDS_PER_RITE)),
  at: hijriRangeTimestampSchema,
  undone: v.boolean(),
});

export type RoundLog = v.InferOutput<typeof roundLogSchema>;

export const roundLogsSchema = v.pipe(
  v.array(roundLogSchema),
  v.check(
    (logs) => listCompletedRounds(logs).every((log, index) => log.round === index + 1),
    'The logs that are not undone must be numbered consecutively from round 1.',
  ),
);

/** One press of "+1". */
export interface RoundInput {
  id: string;
  atMs: number;
}

export function listCompletedRounds(logs: RoundLog[]): RoundLog[] {
  return logs.filter((log) => !log.undone);
}

export function countRounds(logs: RoundLog[]): number {
  return listCompletedRounds(logs).length;
}

export function findLastRound(logs: RoundLog[]): RoundLog | undefined {
  return listCompletedRounds(logs).at(-1);
}

/** Returns `logs` itself when all seven rounds are already counted. */
export function appendRound(logs: RoundLog[], { id, atMs }: RoundInput): RoundLog[] {
  const round = countRounds(logs) + 1;
  if (round > ROUNDS_PER_RITE) return logs;
  return [...logs, { id, round, at: new Date(atMs).toISOString(), undone: false }];
}

/** Returns `logs` itself when the count is 0. */
export function markLastRoundUndone(logs: RoundLog[]): RoundLog[] {
  const lastRound = findLastRound(logs);
  if (!lastRound) return logs;
  return logs.map((log) => (log === lastRound ? { ...log, undone: true } : log));
}

/** Returns `logs` itself when the count is 0. */
export function markAllRoundsUndone(logs: RoundLog[]): RoundLog[] {
  if (countRounds(logs) === 0) return logs;
  return logs.map((log) => ({ ...log, undone: true }));
}

/** Whether the newest log is still counted and followed the previous round too quickly to be a real round. */
export function isLastCountRapid(logs: RoundLog[]): boolean {
  const [previousRound, lastRound] = listCompletedRounds(logs).slice(-2);
  if (!previousRound || !lastRound || lastRound !== logs.at(-1)) return false;
  return Math.abs(Date.parse(lastRound.at) - Date.parse(previousRound.at)) <= RAPID_COUNT_INTERVAL_MS;
}

/** Classifies a count of 1 to 6 by the age of its last round. Returns null at 0 and at 7. */
export function getPartialCountState(logs: RoundLog[], nowMs: number): 'recent' | 'stale' | null {
  const lastRound = findLastRound(logs);
  if (!lastRound || lastRound.round === ROUNDS_PER_RITE) return null;
  return nowMs - Date.parse(lastRound.at) < STALE_COUNT_AGE_MS ? 'recent' : 'stale';
}
