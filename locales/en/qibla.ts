export const qibla = {
  title: 'Qibla',
  bearingLabel: 'Qibla direction: {{bearing}} from true north',
  distance: '{{distance}} km to the Kaaba',
  angle_one: '{{count}}°',
  angle_other: '{{count}}°',
  cardinal: { north: 'N', east: 'E', south: 'S', west: 'W' },
  starting: 'Starting the compass…',
  facing: 'Facing the Qibla',
  turnFrom: {
    heading: { left: 'Turn left {{angle}}', right: 'Turn right {{angle}}', none: 'Roughly this way' },
    north: {
      left: 'Face north, then turn {{angle}} left',
      right: 'Face north, then turn {{angle}} right',
      none: 'Face north: that is the Qibla',
    },
    sun: {
      left: 'Face the sun, then turn {{angle}} left.',
      right: 'Face the sun, then turn {{angle}} right.',
      none: 'Face the sun: it is in the direction of the Qibla now.',
    },
  },
  sun: { title: 'Check with the sun', caution: 'Do not look straight at it.' },
  tip: 'Keep the phone away from metal and magnets.',
  calibration: {
    title: 'The compass needs calibrating',
    message: 'Step away from metal and take off any magnetic case, then move the phone in a figure of eight.',
  },
  noCompass: {
    title: 'No compass on this phone',
    message: 'The dial will not turn. Point the top of the phone north, and the needle shows the Qibla.',
  },
  noLocation: {
    title: 'Where are you?',
    message: 'The Qibla depends on your location. A city is enough, and needs no permission.',
  },
  nearby: {
    'at-kaaba': {
      title: 'Face the Kaaba itself',
      message:
        'You are within 1 km of it, too close for a compass. If you cannot see it, follow the prayer rows or the Qibla sign where you are.',
    },
    locating: {
      title: 'Finding your location…',
      message: 'In Makkah, a short walk changes the direction of the Kaaba.',
    },
    'needs-fix': {
      title: 'In Makkah, the Qibla depends on your street',
      message: 'If you can see the Kaaba, face it. If not, use your location for the exact direction.',
      failure: 'You can also follow a mosque’s mihrab or the Qibla sign in your hotel.',
    },
    'imprecise-fix': {
      title: 'Your location is only approximate',
      message:
        'This close to the Kaaba, the needle could point the wrong way. Try again outdoors, or allow precise location in the phone’s settings.',
    },
  },
  refreshLocation: 'Update my location',
} as const;
