export const miqat = {
  title: 'Miqats',
  subtitle: 'Where Ihram begins',
  miqatsHeading: 'The five miqats',
  diagramCaption: 'Their directions from Makkah, with north at the top. Not to scale.',
  rulingsHeading: 'Where do I enter Ihram?',
  flight: {
    title: 'Flight reminder',
    destinationQuestion: 'Where does your plane land?',
    destinations: { jeddahOrTaif: 'Jeddah or Taif', madinah: 'Madinah' },
    madinahTitle: 'No need for Ihram on the plane',
    madinahAdvice:
      'Your miqat is Dhul-Hulayfah (Abyar Ali). Enter Ihram there when you leave Madinah for Makkah.',
    timeLeft: 'Time left until landing',
    hours: 'Hours',
    minutes: 'Minutes',
    errors: {
      invalidHours: 'Enter the hours as a whole number from {{min}} to {{max}}.',
      invalidMinutes: 'Enter the minutes as a whole number from {{min}} to {{max}}.',
      missingTime: 'Enter the hours or minutes left until landing.',
    },
    start: 'Remind me',
    cancel: 'Cancel the reminder',
    landingIn: 'Landing in {{duration}}',
    alertIn: 'Alert in {{duration}}',
    dueWithoutAlert: 'In {{duration}}, with no alert',
    disclaimer:
      'We remind you 2 hours and 1 hour before landing, in flight mode too, so keep the sound on. These margins are the app’s own: it does not know when you cross the miqat, so follow the crew’s announcement.',
    steps: {
      changeClothes: {
        title: 'Change into your Ihram clothes',
        advice: 'Dress for Ihram now, so that you are ready well before the miqat.',
      },
      beReady: {
        title: 'Be ready for the miqat',
        advice:
          'Listen for the crew’s announcement, then make the intention and begin the Talbiyah. If you have heard none, ask the crew now.',
      },
    },
  },
} as const;
