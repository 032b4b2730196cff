import type { Translator } from '@/locales/get-translator';

import { padTwoDigits } from './pad-two-digits';
import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from './units';

/** A shorter duration keeps its hours and minutes, which a two-day journey needs. */
const MIN_DAY_COUNT = 3;

/**
 * Formats whole days, or whole hours and minutes, rounded down: "1 hour 42 minutes". The Arabic text is in the genitive,
 * so that it can follow a preposition.
 */
export function formatDuration(durationMs: number, t: Translator): string {
  const totalMinutes = Math.floor(durationMs / MS_PER_MINUTE);
  if (totalMinutes < 1) {
    return t('calendar.duration.lessThanMinute');
  }
  const dayCount = Math.floor(durationMs / MS_PER_DAY);
  if (dayCount >= MIN_DAY_COUNT) return t('calendar.duration.days', { count: dayCount });

  const hourCount = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minuteCount = totalMinutes % MINUTES_PER_HOUR;
  const hours = t('calendar.duration.hours', { count: hourCount });
  const minutes = t('calendar.duration.minutes', { count: minuteCount });

  if (hourCount === 0) return minutes;
  if (minuteCount === 0) return hours;
  return t('calendar.duration.hoursAndMinutes', { hours, minutes });
}

/** Formats H:MM:SS. Seconds are rounded up, so that 0:00:00 never shows before the instant is reached. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / MS_PER_SECOND));
  const totalMinutes = Math.floor(totalSeconds / 60);
  const hourCount = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  return `${hourCount}:${padTwoDigits(totalMinutes % MINUTES_PER_HOUR)}:${padTwoDigits(totalSeconds % 60)}`;
}
