import type { PrayerDayCalculator } from '@/lib/prayer-times/prayer-day';
import { addDays } from '@/lib/time/civil-date';
import { getCivilDate } from '@/lib/time/time-zone';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { getTranslator } from '@/locales/get-translator';

import type { AlertTiming, PlannedAlert } from './alert';
import { buildFlightAlerts, buildRenewalAlert, buildTestAlert } from './build-one-off-alerts';
import { buildPrayerDayAlerts, type PrayerAlertPreferences } from './build-prayer-day-alerts';

export interface AlertPlanInput {
  nowMs: number;
  location: { name: string; tz: string; getPrayerDay: PrayerDayCalculator } | null;
  preferences: PrayerAlertPreferences;
  flightLandingAtMs: number | null;
  testAlertAtMs: number | null;
  /** The alerts that are pending or were delivered. For a repeated id, the last entry counts. */
  existingAlerts: readonly AlertTiming[];
  pendingAlertLimit: number;
}

/** From yesterday, whose Isha can fall after midnight, to the end of the seventh day from today. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/** Two times of one alert that differ by at most this much count as the same occurrence. */
const OCCURRENCE_TOLERANCE_MS = 5 * MS_PER_MINUTE;

const RENEWAL_DELAY_MS = 15 * MS_PER_MINUTE;

function sortByTime(alerts: readonly PlannedAlert[]): PlannedAlert[] {
  return [...alerts].sort((first, second) => first.fireAtMs - second.fireAtMs);
}

function buildDailyAlerts({ nowMs, location, preferences }: AlertPlanInput): PlannedAlert[] {
  if (!location) return [];

  const today = getCivilDate(location.tz, nowMs);
  return DAY_OFFSETS.flatMap((dayOffset) =>
    buildPrayerDayAlerts(location.getPrayerDay(addDays(today, dayOffset)), location.name, preferences),
  );
}

/**
 * Drops past alerts, except around the present instant. A short move shifts a prayer by a minute or two:
 * if that crosses `nowMs`, the new time would repeat a delivered adhan or skip a pending one, so the
 * existing time stands. An existing alert that is just due stays too, as the system may deliver it late.
 */
function filterCurrentAlerts(
  alerts: readonly PlannedAlert[],
  { nowMs, existingAlerts }: AlertPlanInput,
): PlannedAlert[] {
  const existingTimesById = new Map(existingAlerts.map(({ id, fireAtMs }) => [id, fireAtMs]));

  return alerts.flatMap((alert) => {
    const existingAtMs = existingTimesById.get(alert.id);
    const isOccurringNow =
      existingAtMs !== undefined &&
      Math.abs(existingAtMs - alert.fireAtMs) <= OCCURRENCE_TOLERANCE_MS &&
      Math.min(existingAtMs, alert.fireAtMs) <= nowMs &&
      existingAtMs >= nowMs - OCCURRENCE_TOLERANCE_MS;

    if (isOccurringNow) return [{ ...alert, fireAtMs: existingAtMs }];
    return alert.fireAtMs > nowMs ? [alert] : [];
  });
}

/**
 * Returns the alerts that should exist, soonest first and at most `pendingAlertLimit`. One-off alerts and
 * adhans take priority, then reminders nearest first. An alert at or before `nowMs` already exists: it
 * must be neither cancelled nor scheduled again.
 */
export function planAlerts(input: AlertPlanInput): PlannedAlert[] {
  const { flightLandingAtMs, testAlertAtMs, pendingAlertLimit } = input;
  const t = getTranslator(input.preferences.language);

  const oneOffAlerts = filterCurrentAlerts(
    [
      ...(flightLandingAtMs === null ? [] : buildFlightAlerts(flightLandingAtMs, t)),
      ...(testAlertAtMs === null ? [] : [buildTestAlert(testAlertAtMs, t)]),
    ],
    input,
  );

  const candidates = sortByTime(filterCurrentAlerts(buildDailyAlerts(input), input));
  const renewalAlertCount = 1;
  const dailyAlerts = [
    ...candidates.filter(({ channel }) => channel === 'adhan'),
    ...candidates.filter(({ channel }) => channel !== 'adhan'),
  ].slice(0, pendingAlertLimit - oneOffAlerts.length - renewalAlertCount);

  const lastDailyAlert = sortByTime(dailyAlerts).at(-1);
  const renewalAlerts = lastDailyAlert
    ? [buildRenewalAlert(lastDailyAlert.fireAtMs + RENEWAL_DELAY_MS, t)]
    : [];

  return sortByTime([...oneOffAlerts, ...dailyAlerts, ...renewalAlerts]);
}
