import { planAlerts } from '@/lib/alerts/plan-alerts';
import { calculatePrayerDay } from '@/lib/prayer-times/calculate-prayer-day';

function createLocation(name, lat, lng, tz) {
  return { name, tz, getPrayerDay: (date) => calculatePrayerDay({ date, lat, lng, tz }) };
}

export const MAKKAH = createLocation('Makkah', 21.426666, 39.831666, 'Asia/Riyadh');
export const LONDON = createLocation('London', 51.5074, -0.1278, 'Europe/London');
export const OSLO = createLocation('Oslo', 59.9139, 10.7522, 'Europe/Oslo');
export const TROMSO = createLocation('Tromsø', 69.6492, 18.9553, 'Europe/Oslo');
export const APIA = createLocation('Apia', -13.83, -171.77, 'Pacific/Apia');

export const NOW_MS = Date.parse('2027-01-15T16:00+03:00');
export const MAGHRIB_MS = Date.parse('2027-01-15T18:00+03:00');
export const MAGHRIB_ID = 'adhan-2027-01-15-maghrib';
export const ALL_ADHANS = { fajr: true, dhuhr: true, asr: true, maghrib: true, isha: true };
export const NO_ADHANS = { fajr: false, dhuhr: false, asr: false, maghrib: false, isha: false };
export const ALL_REMINDERS = { preReminderMin: 10, adhkarReminders: true };

export function createAlertPlan({ preferences = {}, ...overrides } = {}) {
  return planAlerts({
    nowMs: NOW_MS,
    location: MAKKAH,
    flightLandingAtMs: null,
    testAlertAtMs: null,
    existingAlerts: [],
    pendingAlertLimit: 500,
    ...overrides,
    preferences: {
      isAdhanEnabledByPrayer: ALL_ADHANS,
      preReminderMin: 0,
      adhkarReminders: false,
      language: 'en',
      uses24HourClock: false,
      ...preferences,
    },
  });
}

export const filterByChannel = (alerts, channel) => alerts.filter((alert) => alert.channel === channel);
export const findById = (alerts, id) => alerts.find((alert) => alert.id === id);
