export const prayerTimes = {} as const;
