export const alerts = {
  channels: {
    adhan: 'Adhan',
    prePrayer: 'Reminder before the adhan',
    adhkar: 'Morning and evening adhkar',
    flight: 'Flight reminder for Ihram',
    renewal: 'Keeping alerts running',
  },
  messages: {
    adhanTitle: 'It is time for {{prayer}}',
    adhanBody: '{{time}} · {{location}}',
    estimatedTime: '{{time}} (estimated)',
    prePrayerTitle: '{{prayer}} is in {{duration}}',
    prePrayerBody: 'Get ready for the prayer. The adhan is at {{time}}.',
    adhkarTitle: { morning: 'Time for the morning adhkar', evening: 'Time for the evening adhkar' },
    renewalTitle: 'Open Ashwat to keep your alerts',
    renewalBody: 'This is the last scheduled alert. Tap it to schedule the coming week.',
    testTitle: 'Test alert',
    testBody: 'Alerts work. The adhan alert arrives like this one.',
  },
  adhanToggle: '{{prayer}} adhan alert',
  allow: 'Turn on alerts',
  offer: {
    title: 'Get an alert at every adhan',
    message: 'On time for all five prayers, even without internet.',
    dismiss: 'Not now',
  },
  settings: {
    title: 'Alerts',
    adhan: 'Adhan alerts',
    adhanAll: 'All five prayers',
    adhanNone: 'Off',
    listSeparator: ', ',
    adhkar: 'Adhkar reminders',
    adhkarHint: 'Half an hour after Fajr and after Asr',
    prePrayer: 'Reminder before the adhan',
    prePrayerHint: 'In minutes, for prayers whose alert is on',
    prePrayerOff: 'Off',
    statusHint: 'Check that alerts reach you',
  },
  status: {
    title: 'Alert status',
    summaries: {
      scheduled: {
        title: 'Your alerts are scheduled',
        message: 'They arrive without internet, even when the app is closed.',
      },
      undetermined: {
        title: 'Alerts are not on yet',
        message: 'Allow notifications to get an alert at every adhan.',
      },
      denied: {
        title: 'Notifications are turned off',
        message: 'Allow notifications for Ashwat in your phone’s settings to receive alerts.',
      },
      noLocation: {
        title: 'Set your location',
        message: 'Adhan alerts need a location to work out the prayer times.',
      },
      switchedOff: {
        title: 'All alerts are turned off',
        message: 'Turn them on to get an alert at each of the five prayers.',
      },
      incomplete: {
        title: 'Some alerts are still to be scheduled',
        message: 'The app tries again each time you open it.',
      },
    },
    chooseCity: 'Pick a city',
    appSettings: 'Phone settings for Ashwat',
    permission: 'Notification permission',
    permissions: { granted: 'Allowed', denied: 'Not allowed', undetermined: 'Not asked yet' },
    nextAlert: 'Next alert',
    adhanUntil: 'Adhan alerts scheduled until',
    remindersUntil: 'Reminders scheduled until',
    dateAndTime: '{{weekday}} {{date}}, {{time}}',
    sendTest: 'Send a test alert',
    testSent: 'A test alert arrives in {{seconds}} seconds',
    testFailed: 'The test alert could not be scheduled',
    tipsTitle: 'If an alert is late or silent',
    tips: {
      androidBattery: {
        title: 'Lift battery restrictions',
        text: 'In your phone’s settings for Ashwat, open Battery and choose Unrestricted. If your phone has Autostart or Sleeping apps, let Ashwat start by itself and keep it off that list.',
      },
      androidForceStop: {
        title: 'Do not force stop the app',
        text: 'Force stop and cleaner apps remove every alert until you open Ashwat again.',
      },
      iosFocus: {
        title: 'Let alerts through Focus',
        text: 'In your phone’s settings for Ashwat, open Notifications, keep Time Sensitive Notifications on and choose Immediate Delivery.',
      },
      iosBattery: {
        title: 'Keep Background App Refresh on',
        text: 'It renews your alerts while the app is closed. Low Power Mode pauses it, but alerts already scheduled still arrive.',
      },
      sound: {
        title: 'Check the sound',
        text: 'Alerts use your phone’s notification sound, so silent mode and Do Not Disturb can mute them.',
      },
      openWeekly: {
        title: 'Open the app every week, and after travel',
        text: 'Each time, it schedules the next seven days for your location.',
      },
    },
  },
} as const;
