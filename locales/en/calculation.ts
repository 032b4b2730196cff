export const calculation = {
  title: 'Prayer calculation',
  previewTitle: 'Today’s times: {{location}}',
  label: {
    hanafiAsr: 'Hanafi Asr',
    adjustedTimes: 'adjusted times',
    adjustedHijriDate: 'adjusted Hijri date',
  },
  methodTitle: 'Method',
  methods: {
    'umm-al-qura': { name: 'Umm al-Qura', region: 'Saudi Arabia' },
    'muslim-world-league': { name: 'Muslim World League', region: 'Europe and the Far East' },
    egyptian: { name: 'Egyptian Survey Authority', region: 'Egypt, Africa and the Levant' },
    karachi: { name: 'Karachi', region: 'Pakistan, India and Bangladesh' },
    isna: { name: 'ISNA', region: 'United States and Canada' },
    indonesia: { name: 'Indonesia', region: 'Indonesia, Malaysia and Singapore' },
  },
  methodAngles: 'Fajr {{fajrDegrees}}°, Isha {{ishaDegrees}}°',
  methodInterval: 'Fajr {{fajrDegrees}}°, Isha after {{ishaMinutes}} min',
  asr: {
    title: 'Asr',
    standard: { name: 'Standard', description: 'A shadow as long as its object (Maliki, Shafi‘i, Hanbali)' },
    hanafi: { name: 'Hanafi', description: 'A shadow twice as long as its object' },
  },
  offsets: {
    title: 'Adjust by minutes',
    description: 'To match your local mosque, by up to 30 minutes either way.',
    increase: '{{prayer}} one minute later',
    decrease: '{{prayer}} one minute earlier',
    earlyMaghribWarning:
      'Maghrib now shows before sunset. Do not pray or break your fast until the sun has set.',
    lateFajrWarning: 'Fajr now shows later than calculated. When fasting, stop eating before the time shown.',
  },
  hijriOffset: {
    title: 'Hijri date',
    description: 'To follow the moon sighting in your country, by up to 2 days. Ramadan moves with it.',
    increase: 'Hijri date one day forward',
    decrease: 'Hijri date one day back',
  },
  restoreDefaults: 'Restore defaults',
  offer: {
    title: 'Use the official times?',
    message: 'Mosques in Saudi Arabia follow the Umm al-Qura timetable. Your times are set to: {{label}}.',
    accept: 'Use official times',
    decline: 'Keep my settings',
  },
} as const;
