import { PRESET_PHRASES } from '@/lib/tasbih/tasbih-phrases';
import type { TasbihSession } from '@/lib/tasbih/tasbih-session';

const FIRST_SESSION_MS = Date.parse('2027-01-15T03:00:00Z');
const SESSION_INTERVAL_MS = 7 * 3_600_000;

/** A greater `index` gives an older session. */
function createStoredTasbihSession(overrides: Partial<TasbihSession> = {}, index = 0): TasbihSession {
  const timestamp = new Date(FIRST_SESSION_MS - index * SESSION_INTERVAL_MS).toISOString();
  const session = { id: `session-${index}`, phrase: PRESET_PHRASES[0].textAr, target: 33, count: 33 };
  return { ...session, startedAt: timestamp, updatedAt: timestamp, ...overrides };
}

/** Returns the `records` of a storage seed: the current session, if any, and the past ones, newest first. */
export function createTasbihRecords(
  current: Partial<TasbihSession> | null,
  past: Partial<TasbihSession>[] = [],
): Record<string, TasbihSession> {
  const pastSessions = past.map((overrides, index) => createStoredTasbihSession(overrides, index + 1));
  return {
    ...(current && { 'tasbih/current': createStoredTasbihSession(current) }),
    ...Object.fromEntries(pastSessions.map((session) => [`tasbih/history/${session.id}`, session])),
  };
}
