export const widgets = {
  title: 'Widgets',
  subtitle: 'Prayer times without opening the app',
  spokenSummary: 'Next prayer: {{prayer}}, {{time}}, {{location}}',
  messages: {
    empty: 'Open the app to set location',
    expired: 'Open the app to update prayer times',
    short: 'Open the app',
  },
  gallery: {
    homeScreen: 'Home Screen',
    lockScreen: 'Lock Screen',
    small: 'Small',
    medium: 'Medium',
    large: 'Large',
    compact: 'Next prayer',
    fullDay: 'Today’s times',
    add: 'Add to home screen',
    addNamed: 'Add to home screen: {{widget}}',
    pinUnsupported: 'Your phone cannot add it from here. Follow the steps in “How to add a widget”.',
    freshness:
      'Widgets hold 30 days of times. Open the app after you travel so that they follow your location.',
  },
  steps: {
    title: 'How to add a widget',
    ios: {
      hold: 'Touch and hold an empty area of the Home Screen.',
      open: 'Tap Edit, then Add Widget (or tap +).',
      choose: 'Search for Ashwat, choose a size and tap Add Widget.',
      lockScreen: 'For the Lock Screen, touch and hold it, tap Customise, then tap the area under the clock.',
    },
    android: {
      hold: 'Touch and hold an empty area of the home screen.',
      open: 'Tap Widgets and find Ashwat.',
      choose: 'Drag a widget onto the screen. Touch and hold it to resize it.',
      lockScreen: 'If your phone has lock screen widgets, add Ashwat from its lock screen settings.',
    },
  },
} as const;
