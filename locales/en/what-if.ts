export const whatIf = {
  title: 'What if…',
  subtitle: 'Quick answers',
  referral: 'Is your case not here? Ask a scholar.',
  actions: {
    'undo-round': {
      label: 'Go down one round',
      title: 'Go down one round?',
      message:
        'The count of completed rounds goes from {{roundCount}} to {{previousCount}}. If {{roundCount}} is already the lower number, leave it as it is.',
      confirm: 'Change the count to {{previousCount}}',
    },
    'restart-tawaf': {
      label: 'Restart Tawaf',
      title: 'Restart Tawaf?',
      message: 'The count goes from {{roundCount}} to 0, and you start round 1 at the Black Stone.',
      confirm: 'Restart from round 1',
    },
  },
  countKept: 'Your count stays at {{roundCount}} of 7',
  backToCounter: 'Back to the counter',
} as const;
