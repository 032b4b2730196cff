import { getAdhkarItems } from '@/lib/adhkar/adhkar-items';
import { ADHKAR_WINDOWS, getAdhkarWindowRange, type AdhkarWindow } from '@/lib/adhkar/adhkar-window';
import { getPrayerLabel } from '@/lib/prayer-times/get-prayer-label';
import { PRAYER_NAMES, type PrayerDay, type PrayerName } from '@/lib/prayer-times/prayer-day';
import type { Language } from '@/lib/text/language';
import { toEpochDay } from '@/lib/time/civil-date';
import { formatClockTime } from '@/lib/time/format-clock-time';
import { formatDuration } from '@/lib/time/format-duration';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { getTranslator } from '@/locales/get-translator';

import type { PlannedAlert } from './alert';

export interface PrayerAlertPreferences {
  isAdhanEnabledByPrayer: Record<PrayerName, boolean>;
  preReminderMin: number;
  adhkarReminders: boolean;
  language: Language;
  uses24HourClock: boolean;
}

/** A window starts at an adhan, so its reminder waits until the prayer is over. */
const ADHKAR_REMINDER_DELAY_MS = 30 * MS_PER_MINUTE;

/** In UTF-16 code units, diacritics included: about two lines of a notification. */
const MAX_DHIKR_LENGTH = 160;

function buildPrayerAlerts(
  prayerDay: PrayerDay,
  prayerName: PrayerName,
  locationName: string,
  { preReminderMin, language, uses24HourClock }: PrayerAlertPreferences,
): PlannedAlert[] {
  const t = getTranslator(language);
  const prayer = getPrayerLabel(prayerName, prayerDay.date, t);
  const prayerAtMs = Date.parse(prayerDay[prayerName]);
  const clockTime = formatClockTime(prayerAtMs, { tz: prayerDay.tz, uses24HourClock, t });
  const time = prayerDay.estimatedTimes.includes(prayerName)
    ? t('alerts.messages.estimatedTime', { time: clockTime })
    : clockTime;

  const adhan: PlannedAlert = {
    id: `adhan-${prayerDay.date}-${prayerName}`,
    fireAtMs: prayerAtMs,
    channel: 'adhan',
    title: t('alerts.messages.adhanTitle', { prayer }),
    body: t('alerts.messages.adhanBody', { time, location: locationName }),
    linkPath: '/prayer-times',
  };
  if (preReminderMin === 0) return [adhan];

  const leadTimeMs = preReminderMin * MS_PER_MINUTE;
  const reminder: PlannedAlert = {
    id: `pre-prayer-${prayerDay.date}-${prayerName}-${preReminderMin}`,
    fireAtMs: prayerAtMs - leadTimeMs,
    channel: 'prePrayer',
    title: t('alerts.messages.prePrayerTitle', { prayer, duration: formatDuration(leadTimeMs, t) }),
    body: t('alerts.messages.prePrayerBody', { time }),
    linkPath: '/prayer-times',
  };
  return [reminder, adhan];
}

/** Rotates daily through the short items. Quran is excluded, since a notification cannot use its font. */
function getDailyDhikr(window: AdhkarWindow, isoDate: string, language: Language): string {
  const texts = getAdhkarItems(window).flatMap((item) =>
    'textAr' in item && item.textAr.length <= MAX_DHIKR_LENGTH
      ? [language === 'ar' ? item.textAr : item.meaning]
      : [],
  );
  return texts.at(toEpochDay(isoDate) % texts.length) ?? '';
}

function buildAdhkarAlert(prayerDay: PrayerDay, window: AdhkarWindow, language: Language): PlannedAlert {
  return {
    id: `adhkar-${prayerDay.date}-${window}`,
    fireAtMs: getAdhkarWindowRange(prayerDay, window).startMs + ADHKAR_REMINDER_DELAY_MS,
    channel: 'adhkar',
    title: getTranslator(language)(`alerts.messages.adhkarTitle.${window}`),
    body: getDailyDhikr(window, prayerDay.date, language),
    linkPath: `/adhkar/${window}`,
  };
}

/** Builds every enabled alert of `prayerDay`, past ones included. */
export function buildPrayerDayAlerts(
  prayerDay: PrayerDay,
  locationName: string,
  preferences: PrayerAlertPreferences,
): PlannedAlert[] {
  const prayerNames = PRAYER_NAMES.filter((name) => preferences.isAdhanEnabledByPrayer[name]);
  const windows = preferences.adhkarReminders ? ADHKAR_WINDOWS : [];

  return [
    ...prayerNames.flatMap((name) => buildPrayerAlerts(prayerDay, name, locationName, preferences)),
    ...windows.map((window) => buildAdhkarAlert(prayerDay, window, preferences.language)),
  ];
}
