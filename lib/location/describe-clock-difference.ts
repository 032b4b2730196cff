import { formatDuration } from '@/lib/time/format-duration';
import { getUtcOffsetMinutes } from '@/lib/time/time-zone';
import { MS_PER_MINUTE } from '@/lib/time/units';
import type { Translator } from '@/locales/get-translator';

/** Says how the clock in `tz` differs from the device's at `nowMs`. Returns null if the two agree. */
export function describeClockDifference(
  { tz, deviceTz, nowMs }: { tz: string; deviceTz: string; nowMs: number },
  t: Translator,
): string | null {
  const differenceMinutes = getUtcOffsetMinutes(tz, nowMs) - getUtcOffsetMinutes(deviceTz, nowMs);
  if (differenceMinutes === 0) return null;

  const duration = formatDuration(Math.abs(differenceMinutes) * MS_PER_MINUTE, t);
  return t(differenceMinutes > 0 ? 'location.notice.clockAhead' : 'location.notice.clockBehind', {
    duration,
  });
}
