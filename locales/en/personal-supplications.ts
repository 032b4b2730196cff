export const personalSupplications = {
  title: 'My supplications',
  count_one: '{{count}} supplication',
  count_other: '{{count}} supplications',
  add: 'Add a supplication',
  untitled: 'Supplication',
  editLabel: 'Edit or delete: {{title}}',
  deleted: 'Supplication deleted',
  empty: {
    title: 'Who asked you to pray for them?',
    message:
      'Write down what family and friends asked for, and what you hope for yourself. It stays on your phone, ready to read in Tawaf and Sa‘i.',
  },
  editor: {
    addTitle: 'New supplication',
    editTitle: 'Edit supplication',
    textLabel: 'Supplication',
    textPlaceholder: 'Write or paste it, in any language',
    nameLabel: 'Who is it for? (optional)',
    namePlaceholder: 'For example: my mother',
    length: '{{length}} of {{limit}} characters',
    blank: 'Write the supplication first.',
    tooLong_one: 'The limit is {{limit}} characters. Remove {{count}} character to save.',
    tooLong_other: 'The limit is {{limit}} characters. Remove {{count}} characters to save.',
  },
  discard: {
    title: 'Discard what you wrote?',
    message: 'It is not saved yet, and will be lost if you close now.',
    confirm: 'Discard',
    cancel: 'Keep writing',
  },
} as const;
