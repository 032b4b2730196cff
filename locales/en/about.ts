export const about = {
  title: 'About',
  version: 'Version {{version}}',
  privacy: {
    title: 'Your privacy',
    message:
      'Ashwat collects no data and shares none. It has no account, ads or tracking, and makes no network request. Your location is used on this phone alone, for prayer times and the Qibla.',
  },
  review: {
    title: 'About the content',
    message:
      'The guidance is our own summary of the works below. No scholar has reviewed it yet, and no official body endorses it. The English under a supplication gives its meaning and is not an official translation. For your own case, ask a scholar.',
  },
  works: 'Publishers and works',
  licences: 'Licences',
} as const;
