import type { Settings } from '@/store/settings/settings-schema';
import { DEFAULT_SETTINGS } from '@/store/settings/settings-slice';
import { serializeRecord } from '@/store/storage/record-format';

/** Friday 7 Sha'ban 1448, 16:18 in Makkah: after Asr, with Maghrib at 18:00. */
export const DEFAULT_NOW = '2027-01-15T13:18:00Z';

export const MAKKAH_SETTINGS = { cityId: 'makkah', lat: 21.426666, lng: 39.831666, tz: 'Asia/Riyadh' };
export const RIYADH_SETTINGS = { cityId: 'riyadh', lat: 24.67, lng: 46.69, tz: 'Asia/Riyadh' };

export type StorageSeed = { settings?: Partial<Settings> | null; records?: Record<string, unknown> };

/**
 * Returns the storage contents of an English-speaking user in Makkah who has finished onboarding.
 * `settings: null` gives a fresh install. `records` maps further keys to their values.
 */
export function createStoredTexts({ settings = {}, records = {} }: StorageSeed = {}): Map<string, string> {
  const settingsRecord = settings && {
    settings: {
      ...DEFAULT_SETTINGS,
      ...MAKKAH_SETTINGS,
      lang: 'en',
      isOnboardingComplete: true,
      ...settings,
    },
  };
  return new Map(
    Object.entries({ ...settingsRecord, ...records }).map(([key, value]) => [key, serializeRecord(value)]),
  );
}

export function readStoredValue(storedTexts: Map<string, string>, key: string): unknown {
  const text = storedTexts.get(key);
  return text === undefined ? null : JSON.parse(text).value;
}
