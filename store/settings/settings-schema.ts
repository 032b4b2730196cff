import * as v from 'valibot';

import { THEME_PREFERENCES } from '@/constants/theme';
import { PILGRIMS } from '@/lib/content/audience';
import { LOCATION_MODES } from '@/lib/location/location-settings';
import { LANGUAGES } from '@/lib/text/language';
import { isTimeZone } from '@/lib/time/is-time-zone';

export const FONT_SCALES = [1, 2, 3] as const;
export const PRE_REMINDER_MINUTES = [0, 5, 10, 15] as const;

export const settingsSchema = v.object({
  locationMode: v.picklist(LOCATION_MODES),
  cityId: v.nullable(v.string()),
  // lat, lng and tz are null until the first location is set.
  lat: v.nullable(v.pipe(v.number(), v.minValue(-90), v.maxValue(90))),
  lng: v.nullable(v.pipe(v.number(), v.minValue(-180), v.maxValue(180))),
  tz: v.nullable(v.pipe(v.string(), v.check(isTimeZone))),
  lang: v.picklist(LANGUAGES),
  fontScale: v.picklist(FONT_SCALES),
  theme: v.picklist(THEME_PREFERENCES),
  haptics: v.boolean(),
  adhkarReminders: v.boolean(),
  preReminderMin: v.picklist(PRE_REMINDER_MINUTES),
  pilgrim: v.nullable(v.picklist(PILGRIMS)),
  isOnboardingComplete: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
