export const location = {
  name: { current: 'Current location', last: 'Last location', none: 'Set location' },
  changeLocation: '{{name}}. Change location',
  settingsTitle: 'Location',
  useMyLocation: 'Use my location',
  gpsHint: 'Prayer times follow you as you travel',
  pickCity: 'Pick a city',
  cityHint: 'Needs no location permission',
  locating: 'Finding your location…',
  allow: 'Allow location',
  failure: {
    'permission-required': {
      title: 'Location access is not allowed',
      advice: 'Pick a city, or tap “Use my location” and allow access.',
    },
    denied: {
      title: 'Location access is not allowed',
      advice: 'Pick a city, or allow location in the phone’s settings and try again.',
    },
    disabled: {
      title: 'Location is turned off on this phone',
      advice: 'Pick a city, or turn location on and try again.',
    },
    unavailable: {
      title: 'Could not find your location',
      advice: 'Pick a city, or try again outdoors or near a window.',
    },
  },
  notice: {
    none: 'Set your location to see prayer times and the Qibla.',
    'fallback-city': 'Using your saved city instead: {{name}}.',
    'last-fix': 'Using your last known location. If you have travelled since, pick a city.',
    clockAhead: 'Times are in this location’s local time, {{duration}} ahead of your phone’s clock.',
    clockBehind: 'Times are in this location’s local time, {{duration}} behind your phone’s clock.',
  },
  picker: {
    title: 'Pick a city',
    search: 'City or country',
    chosenCity: 'Your city',
    empty: {
      title: 'No city found',
      message: 'Try your country or the nearest large city. Your location works anywhere in the world.',
    },
  },
  onboarding: {
    umrah: { title: 'Your Umrah, step by step', description: 'Rites, supplications and a round counter' },
    prayer: { title: 'Umm al-Qura prayer times', description: 'With the Qibla, adhkar and tasbih' },
    privacy: { title: 'Works without internet', description: 'No account, no ads, no data collected' },
    locationPurpose: 'Your location sets the prayer times and the Qibla.\nIt never leaves your phone.',
  },
} as const;
