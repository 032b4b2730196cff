import * as v from 'valibot';

import { ALERT_CHANNELS } from '@/lib/alerts/alert';

/** Limited to the range of `Date`, since a later instant cannot be formatted or scheduled. */
export const instantSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(8.64e15));

export const alertPreferencesSchema = v.object({
  isAdhanEnabledByPrayer: v.object({
    fajr: v.boolean(),
    dhuhr: v.boolean(),
    asr: v.boolean(),
    maghrib: v.boolean(),
    isha: v.boolean(),
  }),
  isOfferDismissed: v.boolean(),
});

export const scheduledAlertsSchema = v.array(
  v.object({
    id: v.string(),
    fireAtMs: instantSchema,
    channel: v.picklist(ALERT_CHANNELS),
  }),
);

export type AlertPreferences = v.InferOutput<typeof alertPreferencesSchema>;

export type ScheduledAlert = v.InferOutput<typeof scheduledAlertsSchema>[number];
