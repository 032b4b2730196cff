import type { Translator } from '@/locales/get-translator';

import { padTwoDigits } from './pad-two-digits';
import { toWallClockMs } from './time-zone';

export interface ClockFormat {
  tz: string;
  uses24HourClock: boolean;
  t: Translator;
}

interface ClockTimeParts {
  digits: string;
  /** The AM or PM marker; empty on a 24-hour clock. */
  period: string;
}

export function formatClockTimeParts(
  instantMs: number,
  { tz, uses24HourClock, t }: ClockFormat,
): ClockTimeParts {
  const wallClock = new Date(toWallClockMs(tz, instantMs));
  const hour = wallClock.getUTCHours();
  const minuteDigits = padTwoDigits(wallClock.getUTCMinutes());

  if (uses24HourClock) {
    return { digits: `${padTwoDigits(hour)}:${minuteDigits}`, period: '' };
  }
  return {
    digits: `${hour % 12 || 12}:${minuteDigits}`,
    period: t(hour < 12 ? 'calendar.am' : 'calendar.pm'),
  };
}

export function joinClockTimeParts({ digits, period }: ClockTimeParts): string {
  return period ? `${digits} ${period}` : digits;
}

export function formatClockTime(instantMs: number, clockFormat: ClockFormat): string {
  return joinClockTimeParts(formatClockTimeParts(instantMs, clockFormat));
}
