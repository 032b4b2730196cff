export const prayerTimes = {
  names: {
    fajr: 'Fajr',
    sunrise: 'Sunrise',
    dhuhr: 'Dhuhr',
    jumuah: 'Jumu‘ah',
    asr: 'Asr',
    maghrib: 'Maghrib',
    isha: 'Isha',
  },
  estimated: 'Estimated',
} as const;
