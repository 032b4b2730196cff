import * as v from 'valibot';

export const MAX_TASBIH_COUNT = 99_999;

export const TARGET_RANGE = { min: 1, max: MAX_TASBIH_COUNT };

export const PRESET_TARGETS = [33, 99, 100];

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const phraseSchema = v.pipe(v.string(), v.nonEmpty());

export const tasbihSessionSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  phrase: phraseSchema,
  target: v.nullable(
    v.pipe(v.number(), v.integer(), v.minValue(TARGET_RANGE.min), v.maxValue(TARGET_RANGE.max)),
  ),
  count: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_TASBIH_COUNT)),
  startedAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type TasbihSession = v.InferOutput<typeof tasbihSessionSchema>;

export type TasbihCounter = Pick<TasbihSession, 'phrase' | 'target' | 'count'>;

export function createTasbihSession(
  { id, phrase, target }: Pick<TasbihSession, 'id' | 'phrase' | 'target'>,
  nowMs: number,
): TasbihSession {
  const timestamp = new Date(nowMs).toISOString();
  return { id, phrase, target, count: 0, startedAt: timestamp, updatedAt: timestamp };
}

/** Returns `session` itself at MAX_TASBIH_COUNT. A session starts with its first count. */
export function incrementTasbihCount(session: TasbihSession, nowMs: number): TasbihSession {
  if (session.count === MAX_TASBIH_COUNT) return session;

  const updatedAt = new Date(nowMs).toISOString();
  const startedAt = session.count === 0 ? updatedAt : session.startedAt;
  return { ...session, count: session.count + 1, startedAt, updatedAt };
}

/** Returns `session` itself at 0. */
export function decrementTasbihCount(session: TasbihSession, nowMs: number): TasbihSession {
  if (session.count === 0) return session;

  return { ...session, count: session.count - 1, updatedAt: new Date(nowMs).toISOString() };
}

export function hasReachedTarget({ count, target }: TasbihCounter): boolean {
  return target !== null && count >= target;
}

export function sortNewestFirst(sessions: readonly TasbihSession[]): TasbihSession[] {
  // UTC ISO timestamps of equal length order chronologically as plain strings.
  return [...sessions].sort(
    (first, second) =>
      Number(first.updatedAt < second.updatedAt) - Number(first.updatedAt > second.updatedAt),
  );
}
