export const prayerTimes = {
  title: 'Prayer times',
  names: {
    fajr: 'Fajr',
    sunrise: 'Sunrise',
    dhuhr: 'Dhuhr',
    jumuah: 'Jumu‘ah',
    asr: 'Asr',
    maghrib: 'Maghrib',
    isha: 'Isha',
  },
  listSeparator: ', ',
  nextPrayer: 'Next prayer',
  nextPrayerTomorrow: 'Next prayer, tomorrow',
  nextPrayerAt: '{{prayer}} at {{time}}',
  remaining: 'in {{duration}}',
  today: 'Today',
  backToToday: 'Back to today',
  previous: { day: 'Previous day', month: 'Previous month' },
  next: { day: 'Next day', month: 'Next month' },
  adhanAlert: 'Adhan alert',
  changeLocation: 'Change location',
  estimated: 'Estimated',
  estimatedLegend: '* Estimated time',
  estimatedNote:
    'At this latitude the usual sign of a prayer does not appear on some days. Estimated times use a seventh of the night, or the nearest latitude where the sun rises and sets.',
  intervalNote:
    'Umm al-Qura sets Isha {{intervalMinutes}} minutes after Maghrib, and {{ramadanIntervalMinutes}} minutes in Ramadan.',
  ramadanIntervalNote:
    'In Ramadan, Umm al-Qura sets Isha {{ramadanIntervalMinutes}} minutes after Maghrib instead of {{intervalMinutes}}.',
  fast: { suhoorEnd: 'Suhoor ends', iftar: 'Iftar', tomorrow: 'Tomorrow’s fast' },
  month: {
    title: 'Month timetable',
    calendar: 'Calendar',
    hijri: 'Hijri',
    gregorian: 'Gregorian',
  },
} as const;
