export const prohibitions = {
  title: 'Ihram prohibitions',
  search: 'Search the list',
  forgettingNotice: 'Forgot or did not know? Stop at once. In most cases nothing is due: see “Fidyah”.',
  headings: {
    everyone: 'Forbidden for everyone',
    men: 'Forbidden for men only',
    women: 'Forbidden for women only',
    expiation: 'If you did one of them',
    allowed: 'Allowed, though often thought forbidden',
    unconfirmed: 'Ask a scholar about these',
  },
  statuses: {
    everyone: 'Forbidden for men and women',
    men: 'Forbidden for men',
    women: 'Forbidden for women',
    expiation: 'What is due',
    allowed: 'Allowed',
    unconfirmed: 'No ruling given here',
  },
  shortcuts: { men: 'Men', women: 'Women', expiation: 'Fidyah', allowed: 'Allowed' },
  consequence: 'If done deliberately',
  fidyah: 'Fidyah: fast 3 days, feed 6 poor people, or sacrifice a sheep.',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  empty: {
    title: 'Nothing matches',
    message:
      'Try one everyday word, such as “perfume”, “socks” or “umbrella”. If it is not in the list, ask a scholar.',
    action: 'Show the full list',
  },
} as const;
